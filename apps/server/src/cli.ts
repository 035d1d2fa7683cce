// The `campus-safety` command.
import path from 'node:path';
import type { User } from '@campus-safety/domain';
import { Command } from 'commander';
import { version } from '../../../package.json';
import { findUserByEmail, makeAdmin } from './accounts/accounts';
import { createPasswordLink, createSetUpLink } from './accounts/links';
import { backUp } from './backup/backup';
import { endSignIns } from './backup/end-sign-ins';
import { restore } from './backup/restore';
import { type Database, openDatabase } from './database/database';
import { FIRST_STAMP } from './database/stamps';
import { serveDemo } from './demo/demo';
import { OperatorError } from './operator-error';
import { serve } from './serve';
import { publicUrlOf, readSettings } from './settings';

async function printFromDatabase(
  work: (database: Database, publicUrl: string) => Promise<string>
): Promise<void> {
  const settings = readSettings();
  const database = await openDatabase(settings);
  console.log(await work(database, publicUrlOf(settings)).finally(database.close));
}

async function userWith({ sql }: Database, email: string): Promise<User> {
  const user = await findUserByEmail(sql, email);
  if (!user) throw new OperatorError(`Nobody has the e-mail address ${email}.`);
  if (!user.active) throw new OperatorError(`${user.email} is deactivated.`);
  return user;
}

function embeddedDataDir(instead: string): string {
  const { databaseUrl, dataDir } = readSettings();
  if (databaseUrl) throw new OperatorError(`DATABASE_URL is set. With PostgreSQL, use ${instead}.`);
  return dataDir;
}

const SETTINGS_HELP = `
Settings come from the environment:
  PORT, HOST           where to listen (8080, 127.0.0.1)
  DATA_DIR             the folder of the embedded database (./data)
  DATABASE_URL         use PostgreSQL instead
  PUBLIC_URL           the address that people use, for links
  SMTP_URL, MAIL_FROM  send invites, resets and alerts by mail
  TRUST_PROXY          the proxies in front of the server (loopback)
  LOG_LEVEL            silent, error, warn, info or debug (info)
  REQUESTS_PER_MINUTE  the most that one user may send (60000)`;

const program = new Command('campus-safety')
  .description('The Campus Safety server.')
  .version(version)
  .addHelpText('after', SETTINGS_HELP);

program
  .command('serve')
  .description('serve the API and the web app')
  .action(() => serve(readSettings()));

program
  .command('demo')
  .description('serve a sample campus, from a data folder of its own')
  .option('--fresh', 'discard what was done in the demo today')
  .action(serveDemo);

program
  .command('set-up-link')
  .description('print a link that sets up a further institution')
  .action(() => printFromDatabase(({ sql }, publicUrl) => createSetUpLink(sql, { publicUrl })));

program
  .command('reset-link <email>')
  .description('print a link with which a user chooses a new password')
  .action((email: string) =>
    printFromDatabase(async (database, publicUrl) => {
      const user = await userWith(database, email);
      return (await createPasswordLink(database.sql, user.id, { publicUrl })).url;
    })
  );

program
  .command('make-admin <email>')
  .description('hand the administrator role to a user; the former one becomes a manager')
  .action((email: string) =>
    printFromDatabase(async database => {
      const user = await userWith(database, email);
      await database.write(user.institution_id, journal => makeAdmin(journal, user.id, new Date()));
      return `${user.name} (${user.email}) is now the administrator.`;
    })
  );

program
  .command('backup <file>')
  .description('copy the embedded database and its photos to a new file; the server may be running')
  .action(async (file: string) => {
    const target = path.resolve(file);
    await backUp(embeddedDataDir('pg_dump'), target);
    console.log(`Backed up to ${target}`);
  });

program
  .command('restore <file>')
  .description('put a backup in place of the embedded database; the server must be stopped')
  .action(async (file: string) => {
    const dataDir = embeddedDataDir('pg_restore and then `campus-safety end-sign-ins`');
    const kept = await restore(dataDir, path.resolve(file));
    console.log(`Restored into ${dataDir}. Everyone must sign in again.`);
    if (kept) console.log(`The database that it replaced is kept as ${kept}`);
  });

program
  .command('end-sign-ins')
  .description('sign everyone out and void every link; run it after restoring PostgreSQL')
  .action(() =>
    printFromDatabase(async ({ sql }) => {
      await endSignIns(sql, FIRST_STAMP, new Date());
      return 'Everyone must sign in again.';
    })
  );

program.parseAsync().catch((error: unknown) => {
  console.error(error instanceof OperatorError ? error.message : error);
  process.exitCode = 1;
});
