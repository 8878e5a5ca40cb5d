import type { Context } from '@foiquanto/server/context';
import type { Services } from '@foiquanto/server/services';
import type { Page } from 'playwright-core';
import type { TestUser } from '../../test/support/user.ts';

export interface Stage {
  page: Page;
  /** Presses what has this label or text. */
  tap: (name: string | RegExp) => Promise<void>;
  fill: (label: string, text: string) => Promise<void>;
  scrollTo: (text: string | RegExp) => Promise<void>;
  goOffline: () => Promise<void>;
}

export interface Scene {
  name: string;
  path: string;
  /**
   * The sample user, who has months of history, unless told otherwise. A free or a trial user has
   * one empty account, a newcomer none, and a visitor is signed out.
   */
  user?: 'free' | 'trial' | 'newcomer' | 'visitor';
  /** Replaces some of the server's outside services while this scene is drawn. */
  services?: (usual: Services) => Partial<Services>;
  /** Gives a free or a trial user their data, before the app opens. */
  prepare?: (user: TestUser, ctx: Context) => Promise<unknown>;
  /** Brings the open screen to the state to be drawn. */
  act?: (stage: Stage) => Promise<unknown>;
}
