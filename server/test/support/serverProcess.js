import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';

const PRODUCTION_ENTRY = fileURLToPath(new URL('../../src/index.js', import.meta.url));

/**
 * Runs `entryPath` in a child process and resolves when it logs its port.
 * `stop(signal)` resolves to the exit code.
 */
export async function startServerProcess(variables, entryPath = PRODUCTION_ENTRY) {
  const child = spawn(process.execPath, [entryPath], {
    env: variables,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit').then(([exitCode]) => exitCode);
  const logLines = [];

  const port = await new Promise((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => {
      logLines.push(line);
      if (line.includes('"listening"')) resolve(JSON.parse(line).port);
    });
    exited.then((exitCode) => reject(new Error(`${entryPath} exited with code ${exitCode}`)));
  });

  return {
    url: `http://127.0.0.1:${port}`,
    pid: child.pid,
    logLines,
    stop: (signal = 'SIGTERM') => {
      child.kill(signal);
      return exited;
    },
  };
}
