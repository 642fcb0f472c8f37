/** Sends SIGKILL to a process, or to a process group if `pid` is negative. */
export function killProcess(pid) {
  try {
    process.kill(pid, 'SIGKILL');
  } catch (error) {
    // It has already exited. macOS reports EPERM for a group that contains only zombies.
    if (error.code !== 'ESRCH' && error.code !== 'EPERM') throw error;
  }
}
