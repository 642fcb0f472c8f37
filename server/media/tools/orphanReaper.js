// Started by killOnServerExit.js. Each line of stdin lists the server's running tools, and stdin
// closes when the server ends for any reason.
import { createInterface } from 'node:readline';
import { killProcess } from './killProcess.js';

let runningPids = [];
for await (const line of createInterface({ input: process.stdin })) {
  runningPids = JSON.parse(line);
}
for (const pid of runningPids) killProcess(pid);
