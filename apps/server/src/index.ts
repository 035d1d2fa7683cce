// What the command line, seeders, benchmarks and tests use of the server.
export {
  createInstitution,
  createUser,
  findUserByEmail,
  makeAdmin,
  type NewUser,
} from './accounts/accounts';
export { createPasswordLink, createSetUpLink } from './accounts/links';
export { hashPassword } from './accounts/secrets';
export { authenticate, startSession } from './accounts/sessions';
export { type AppOptions, buildApp } from './app';
export {
  type Database,
  type DatabaseLocation,
  openDatabase,
  sqliteFileIn,
} from './database/database';
export type { Journal } from './database/journal';
export { CHEMICALS } from './demo/chemicals';
export { Chronicle } from './demo/chronicle';
export { storePhoto } from './photos/photos';
export { findAll } from './records/find';
export { storeChanges } from './records/store';
export { type RunningServer, serve } from './serve';
export { OperatorError, publicUrlOf, readSettings, type Settings } from './settings';
export { WEB_BUILD } from './web-build';
