import { AppError } from '@stowreel/contract';

const DISCONNECT_REASON = new AppError('network', 'The client closed the connection', {
  status: 499,
});

/** Returns a signal that aborts when the connection closes before `reply` is complete. */
export function createDisconnectSignal(reply) {
  if (reply.raw.destroyed) return AbortSignal.abort(DISCONNECT_REASON);
  const controller = new AbortController();
  reply.raw.once('close', () => {
    if (!reply.raw.writableEnded) controller.abort(DISCONNECT_REASON);
  });
  return controller.signal;
}
