// What the benchmarks and the tests of other workspaces use of the server.
export { createInstitution, createUser, type NewUser } from './accounts/accounts';
export { createSetUpLink } from './accounts/links';
export { hashPassword } from './accounts/secrets';
export { startSession } from './accounts/sessions';
export { type AppOptions, buildApp } from './app';
export {
  type Database,
  type DatabaseLocation,
  openDatabase,
  sqliteFileIn,
} from './database/database';
export { CHEMICALS } from './demo/chemicals';
export { Chronicle } from './demo/chronicle';
export { findAll } from './records/find';
export { storeChanges } from './records/store';
export { WEB_BUILD } from './web-build';
