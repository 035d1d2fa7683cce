// Runs other programs from the scripts, which must work before anything is installed.
const { spawnSync } = require('node:child_process');
const path = require('node:path');

const root = path.dirname(require.resolve('../../package.json'));

/** Progress goes to standard error, so that a command's own output can be piped. */
const PROGRESS = ['ignore', process.stderr, process.stderr];

const announce = step => console.error(`\n▸ ${step}`);

/** Ends this process if the program fails: the program has already said why. */
function run(command, args, options = {}) {
  const result = spawnSync(command, args, { cwd: root, stdio: 'inherit', ...options });
  if (result.error) throw result.error;
  if (result.status !== 0) process.exit(result.status ?? 1);
  return result.stdout?.toString();
}

const node = (args, options) => run(process.execPath, args, options);

/** The npm that started this script. By name it could not be started on Windows without a shell. */
const npm = (args, options) => node([process.env.npm_execpath, ...args], options);

module.exports = { announce, node, npm, PROGRESS, root, run };
