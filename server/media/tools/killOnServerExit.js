import { spawn } from 'node:child_process';
import path from 'node:path';

const REAPER_SCRIPT = path.join(import.meta.dirname, 'orphanReaper.js');

const runningPids = new Set();
let reaper = null;

function startReaper() {
  const subprocess = spawn(process.execPath, [REAPER_SCRIPT], {
    env: {},
    stdio: ['pipe', 'ignore', 'ignore'],
    detached: true,
  });
  const discardReaper = () => {
    if (reaper === subprocess) reaper = null;
  };
  subprocess.on('error', discardReaper).on('exit', discardReaper).unref();
  subprocess.stdin.on('error', discardReaper).unref();
  return subprocess;
}

function sendRunningPids() {
  reaper ??= startReaper();
  reaper.stdin.write(`${JSON.stringify([...runningPids])}\n`);
}

/**
 * Has `pid` killed when this process ends. Exit handlers do not run after SIGKILL, so a separate
 * process does it. Returns the function to call once `pid` has exited.
 */
export function killOnServerExit(pid) {
  runningPids.add(pid);
  sendRunningPids();
  return () => {
    runningPids.delete(pid);
    sendRunningPids();
  };
}
