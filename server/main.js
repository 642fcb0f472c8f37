import { existsSync } from 'node:fs';
import { runProcess } from './runProcess.js';

// Variables that are already set take precedence over the file.
const ENVIRONMENT_FILE = new URL('../.env', import.meta.url);
if (existsSync(ENVIRONMENT_FILE)) process.loadEnvFile(ENVIRONMENT_FILE);

await runProcess();
