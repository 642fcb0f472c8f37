import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { waitUntil } from '../../support/waitUntil.js';

const ENTRY_PATH = path.join(import.meta.dirname, 'serverEntry.js');

/** Runs the server as a child process, with the environment `variables`. */
export async function startServerProcess(variables, { limits, freezeAt } = {}) {
  const child = spawn(process.execPath, [ENTRY_PATH, JSON.stringify({ limits, freezeAt })], {
    env: { ...process.env, ...variables },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const exit = once(child, 'close');
  const outputLines = [];
  for (const input of [child.stdout, child.stderr]) {
    createInterface({ input }).on('line', (line) => outputLines.push(line));
  }

  function waitForOutput(text) {
    return waitUntil(
      () => {
        if (child.exitCode !== null)
          throw new Error(`The server exited:\n${outputLines.join('\n')}`);
        return outputLines.find((line) => line.includes(text));
      },
      { description: `the server to print "${text}"` },
    );
  }

  const { port } = JSON.parse(await waitForOutput('server started'));
  return {
    url: port && `http://127.0.0.1:${port}`,
    pid: child.pid,
    outputLines,
    waitForOutput,
    sendSignal: (signal) => child.kill(signal),
    /** Returns the exit code. */
    async stopProcess(signal = 'SIGKILL') {
      child.kill(signal);
      const [exitCode] = await exit;
      return exitCode;
    },
  };
}
