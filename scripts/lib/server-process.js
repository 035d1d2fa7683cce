// Runs the built server as a process of its own, for the package check and the benchmarks.
const { spawn } = require('node:child_process');
const { once } = require('node:events');

const RUNNING = /running at (\S+)/;

/**
 * Resolves once the server has printed its address and something that matches `ready`.
 * @param {string[]} command
 * @param {{ cwd?: string, env: NodeJS.ProcessEnv }} options
 */
async function startServer([program, ...args], options, ready = RUNNING) {
  const child = spawn(program, args, { ...options, stdio: ['ignore', 'pipe', 'inherit'] });
  const exited = once(child, 'exit');
  const kill = () => child.kill();
  process.on('exit', kill);

  let output = '';
  await new Promise((resolve, reject) => {
    exited.then(() => reject(new Error(`The server stopped:\n${output}`)), reject);
    child.stdout.on('data', function listen(chunk) {
      output += chunk;
      if (!RUNNING.test(output) || !ready.test(output)) return;
      child.stdout.off('data', listen).resume();
      resolve(undefined);
    });
  });

  return {
    url: String(RUNNING.exec(output)[1]),
    match: ready.exec(output),
    pid: Number(child.pid),
    /** Resolves with the exit code. */
    async stop() {
      process.off('exit', kill);
      kill();
      return (await exited)[0];
    },
  };
}

module.exports = { startServer };
