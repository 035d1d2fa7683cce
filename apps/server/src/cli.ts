// The `campus-safety` command.
import type { User } from '@campus-safety/domain';
import { Command } from 'commander';
import { findUserByEmail, makeAdmin } from './accounts/accounts';
import { createPasswordLink, createSetUpLink } from './accounts/links';
import { type Database, openDatabase } from './database/database';
import { serve } from './serve';
import { OperatorError, publicUrlOf, readSettings } from './settings';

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

const program = new Command('campus-safety').description(
  'The Campus Safety server. Settings come from the environment.'
);

program
  .command('serve')
  .description('serve the API and the web app')
  .action(async () => void (await serve(readSettings())));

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

program.parseAsync().catch((error: unknown) => {
  console.error(error instanceof OperatorError ? error.message : error);
  process.exitCode = 1;
});
