import { constants, setPriority } from 'node:os';
import { execa } from 'execa';
import { killProcess } from './killProcess.js';
import { killOnServerExit } from './killOnServerExit.js';

// Everything else is withheld: secrets, and proxy variables that would override `--proxy`.
const INHERITED_VARIABLES = ['PATH', 'HOME', 'TMPDIR', 'SSL_CERT_FILE', 'SSL_CERT_DIR'];
const MAX_STDOUT_BYTES = 64 * 1024 ** 2;
const MAX_STDERR_LENGTH = 64 * 1024;

/** A tool that failed to start, exited with a non-zero code or exceeded `maxStdoutBytes`. */
export class ToolError extends Error {
  #stdout;
  #stderr;

  constructor(command, { code, exitCode, signal, isMaxBuffer, stdout = [] }, stderr) {
    super(`${command} failed with ${code ?? signal ?? `exit code ${exitCode}`}`);
    this.name = 'ToolError';
    this.code = stderr.includes('No space left on device') ? 'ENOSPC' : code;
    this.exitCode = exitCode;
    this.isOutputTooLarge = isMaxBuffer;
    this.#stdout = Buffer.from(stdout);
    this.#stderr = stderr;
  }

  // Getters, so that loggers skip them: the output can contain links and titles.
  get stdout() {
    return this.#stdout;
  }

  get stderr() {
    return this.#stderr;
  }
}

/** Whether a tool failed because of its input, rather than a full disk, a kill or a failed start. */
export function isInputRejection(error) {
  return error instanceof ToolError && error.exitCode > 0 && !error.code;
}

function buildEnvironment(overrides) {
  const inherited = INHERITED_VARIABLES.map((name) => [name, process.env[name]]);
  return { ...Object.fromEntries(inherited), LC_ALL: 'C.UTF-8', ...overrides };
}

/**
 * Runs `command` without a shell and resolves to `{ stdout: Buffer, stderr: string }` once it has
 * exited. Rejects with `signal.reason` after an abort, otherwise with a ToolError.
 *
 * `input` is written to stdin. `inputPipeCount` opens pipes from file descriptor 3 upwards, which
 * `onSpawn(subprocess)` can write to. `hasChildren` makes an abort kill the whole process group.
 */
export async function runTool(command, args, options = {}) {
  const { signal, cwd, input, environment, onSpawn, isLowPriority, hasChildren = false } = options;
  const { inputPipeCount = 0, maxStdoutBytes = MAX_STDOUT_BYTES } = options;
  signal?.throwIfAborted();

  const subprocess = execa(command, args, {
    cwd,
    input,
    env: buildEnvironment(environment),
    extendEnv: false,
    stdio: [input ? 'pipe' : 'ignore', 'pipe', 'pipe', ...Array(inputPipeCount).fill('pipe')],
    encoding: 'buffer',
    buffer: { stdout: true, stderr: false },
    maxBuffer: maxStdoutBytes,
    stripFinalNewline: false,
    detached: hasChildren,
    reject: false,
  });
  if (subprocess.pid === undefined) throw new ToolError(command, await subprocess, '');

  const killTarget = hasChildren ? -subprocess.pid : subprocess.pid;
  const killTool = () => killProcess(killTarget);
  const cancelKillOnExit = killOnServerExit(killTarget);
  signal?.addEventListener('abort', killTool);
  if (isLowPriority) setPriority(subprocess.pid, constants.priority.PRIORITY_BELOW_NORMAL);

  let stderr = '';
  subprocess.stderr.setEncoding('utf8').on('data', (text) => {
    stderr = (stderr + text).slice(-MAX_STDERR_LENGTH);
  });
  onSpawn?.(subprocess);

  // `code` is left out: it reports a pipe that the tool closed early, which is no failure in itself.
  const { code, ...result } = await subprocess;
  signal?.removeEventListener('abort', killTool);
  cancelKillOnExit();

  signal?.throwIfAborted();
  if (result.exitCode !== 0 || result.isMaxBuffer) throw new ToolError(command, result, stderr);
  return { stdout: Buffer.from(result.stdout), stderr };
}
