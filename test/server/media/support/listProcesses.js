import { execa } from 'execa';

/** The running processes whose command line contains `text`. */
export async function listProcesses(text) {
  const { stdout } = await execa({ lines: true })`ps -A -ww -o pid=,nice=,args=`;
  return stdout
    .filter((line) => line.includes(text))
    .map((line) => line.trim().split(/\s+/, 2).map(Number))
    .map(([pid, niceness]) => ({ pid, niceness }));
}
