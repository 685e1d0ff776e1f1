#!/usr/bin/env node
import { once } from 'node:events';
import { resolve } from 'node:path';
import { Command } from 'commander';
import { backup } from './commands/backup';
import { resetPassword } from './commands/resetPassword';
import { restore, type RestoreOptions } from './commands/restore';
import { serve } from './commands/serve';
import { readConfig, StartupError } from './config';
import { isStorageFault } from './db/faults';
import { checkSqliteLoads } from './db/sqliteFolder';
import { runDemo } from './demo/runDemo';
import { VERSION } from './version';

const SETTINGS_HELP = `
Settings are environment variables. The main ones:
  PORT, HOST          where to listen (default: 8080, 127.0.0.1)
  DATA_DIR            the folder of the embedded database (default: ./data)
  DATABASE_URL        use this PostgreSQL database instead
  TLS_CERT, TLS_KEY   PEM files for HTTPS
  TRUST_PROXY         the address of a proxy that ends TLS
All are described in docs/running-a-server.md.`;

function stopSignal(): AbortSignal {
  const stopping = new AbortController();
  // Not `once`: Ctrl+C under npm arrives twice, and the second must not cut the drain short.
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => stopping.abort());
  return stopping.signal;
}

const program = new Command('biogas-monitor')
  .description('Live readings, alerts and reports for plants that upgrade biogas to biomethane')
  .version(VERSION)
  .addHelpText('after', SETTINGS_HELP)
  .showHelpAfterError('Run "biogas-monitor --help" for the commands.')
  .hook('preAction', (_program, command) => {
    if (!process.env.DATABASE_URL || command.name() !== 'serve') checkSqliteLoads();
  });

program
  .command('serve')
  .description('run the server and the web app (the default)')
  .action(() => serve(readConfig(process.env), stopSignal()));

program
  .command('demo')
  .description('run on a throwaway database, with simulated plants')
  .action(async () => {
    const stopped = once(stopSignal(), 'abort');
    const demo = await runDemo(process.env);
    await stopped;
    await demo.stop();
  });

program
  .command('backup')
  .description('write all data to a new file; safe while the server runs')
  .argument('<file>')
  .action((file: string) => backup(readConfig(process.env), resolve(file)));

program
  .command('restore')
  .description('load a backup into SQLite or PostgreSQL, with the server stopped')
  .argument('<file>')
  .option('--replace', 'replace the data that is there')
  .option('--end-sessions', 'sign everyone out, which also stops their pushes until they sign in again')
  .action((file: string, options: RestoreOptions) => restore(readConfig(process.env), resolve(file), options));

program
  .command('reset-password')
  .description('print a code that resets an account’s password; safe while the server runs')
  .argument('<email>')
  .action((email: string) => resetPassword(readConfig(process.env), email));

/** A fault of the settings or the machine needs no stack. */
function describeFault(error: unknown): unknown {
  if (error instanceof StartupError) return error.message;
  if (!(error instanceof Error) || !('syscall' in error || isStorageFault(error))) return error;
  return `${error.message}\nCheck that this user may read and write there, and that the disk has room.`;
}

// A log that cannot be written, as on a full disk, must not take the server with it.
process.stdout.on('error', () => {});

// Commander's own default command would take a mistyped one for its argument.
const args = process.argv.slice(2);
await program.parseAsync(args.length > 0 ? args : ['serve'], { from: 'user' }).catch((error: unknown) => {
  console.error(describeFault(error));
  process.exit(1);
});
