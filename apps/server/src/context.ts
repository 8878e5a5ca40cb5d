import type { Logger } from 'pino';
import type { Commits } from './database/commits.ts';
import type { Database } from './database/open.ts';
import type { Realtime } from './realtime.ts';
import type { Services } from './services.ts';

export interface Config {
  dataKey: string;
  dataDir: string;
  backupDir: string;
  host: string;
  port: number;
  /** The address that users reach, for links in mail and for callbacks. */
  publicUrl: string;
  /** How a link into the app begins. */
  appUrl: string;
  /** How many proxies of the operator's own stand in front of the server. */
  trustedProxies: number;
  /** Who answers for users' data, as the privacy notice names them. */
  controller: { name: string; email: string | null };
}

/** What every operation is handed. */
export interface Context extends Services, Commits {
  config: Config;
  db: Database;
  log: Logger;
  realtime: Realtime;
}
