import { AppError } from '@stowreel/contract';
import pino from 'pino';

const MAX_CAUSE_DEPTH = 4;
const MAX_STACK_FRAMES = 6;

function getStackFrames({ stack = '', message }) {
  return stack
    .replace(message, '')
    .split('\n')
    .filter((line) => /^ {4}at .*:\d+:\d+\)?$/.test(line))
    .slice(0, MAX_STACK_FRAMES)
    .map((line) => line.trim());
}

/**
 * Reduces an error to its kind. Only an AppError's message is kept: the messages and properties
 * of other errors quote links, host names, SQL values and the output of child processes.
 */
function serializeError(error, depth = 0) {
  if (!(error instanceof Error)) return { type: typeof error };
  const details =
    error instanceof AppError
      ? { reason: error.reason, message: error.message }
      : { syscall: error.syscall, exitCode: error.exitCode, stack: getStackFrames(error) };
  const hasCause = error.cause !== undefined && depth < MAX_CAUSE_DEPTH;
  return {
    type: error.constructor.name,
    code: error.code,
    ...details,
    cause: hasCause ? serializeError(error.cause, depth + 1) : undefined,
  };
}

/** Writes JSON lines to `destination` (default: stdout). Log an error under the key `error`. */
export function createLogger(destination) {
  return pino(
    {
      base: { pid: process.pid },
      timestamp: pino.stdTimeFunctions.isoTime,
      formatters: { level: (level) => ({ level }) },
      serializers: { error: serializeError, err: serializeError },
    },
    destination,
  );
}
