import { drizzle } from 'drizzle-orm/better-sqlite3';
import { systemClock } from './adapters/system-clock.ts';
import type { Config } from './context.ts';
import { createBackup, restoreBackup } from './database/backups.ts';
import { withExistingDatabase } from './database/open.ts';
import { listTickets } from './features/support/tickets.ts';
import { readConfig } from './settings.ts';
import { runProgram, SetupError } from './setup-error.ts';

const USAGE = `Usage: npm run admin -- COMMAND

  backup          copy the database and receipts to BACKUP_DIR; the server may keep running
  restore FOLDER  put a backup into a DATA_DIR that has no database
  tickets         list support tickets, Premium first, as one JSON object a line`;

function printTickets({ dataDir, dataKey }: Config): void {
  const tickets = withExistingDatabase(dataDir, dataKey, (sqlite) => listTickets(drizzle(sqlite)));
  for (const ticket of tickets) console.log(JSON.stringify(ticket));
}

await runProgram(() => {
  const [command, folder] = process.argv.slice(2);
  if (command === 'backup') {
    console.log(createBackup(readConfig(process.env), systemClock.now()));
  } else if (command === 'restore' && folder) {
    restoreBackup(readConfig(process.env), folder);
    console.log('Restored. The server can be started.');
  } else if (command === 'tickets') {
    printTickets(readConfig(process.env));
  } else {
    throw new SetupError(USAGE);
  }
});
