// Node 20's `--test` takes no glob, and given a directory it also runs the support files.
import { spawnSync } from 'node:child_process';
import { readdirSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import path from 'node:path';

const JEST_DIRECTORY = `phone${path.sep}`;
const pathFilters = process.argv.slice(2);

const testFiles = readdirSync(import.meta.dirname, { recursive: true })
  .filter((file) => file.endsWith('.test.js') && !file.startsWith(JEST_DIRECTORY))
  .map((file) => path.join(import.meta.dirname, file))
  .filter((file) => pathFilters.length === 0 || pathFilters.some((text) => file.includes(text)));

if (testFiles.length === 0) throw new Error(`No test file matches: ${pathFilters.join(', ')}`);

const { status } = spawnSync(
  process.execPath,
  ['--test', '--test-reporter=spec', `--test-concurrency=${availableParallelism()}`, ...testFiles],
  { stdio: 'inherit' },
);
process.exit(status ?? 1);
