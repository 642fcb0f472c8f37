// React Native's AbortSignal has neither `reason` nor `throwIfAborted()`.

export function throwIfAborted(signal) {
  if (signal.aborted) throw new Error('The operation was aborted.');
}

/** Resolves at the first call of the listener given to `subscribe`, or when `signal` aborts. */
function waitForEvent(subscribe, signal) {
  if (signal.aborted) return Promise.resolve();
  return new Promise((resolve) => {
    const unsubscribe = subscribe(stopWaiting);
    signal.addEventListener('abort', stopWaiting);

    function stopWaiting() {
      unsubscribe();
      signal.removeEventListener('abort', stopWaiting);
      resolve();
    }
  });
}

/** Resolves after `delayMs`, or earlier when `signal` aborts. */
export function waitForTimeout(delayMs, signal) {
  return waitForEvent((listener) => {
    const timer = setTimeout(listener, delayMs);
    return () => clearTimeout(timer);
  }, signal);
}

/** Resolves once `predicate` holds for the state of `store`, or earlier when `signal` aborts. */
export async function waitForState(store, predicate, signal) {
  if (predicate(store.getState())) return;
  await waitForEvent(
    (listener) =>
      store.subscribe((state) => {
        if (predicate(state)) listener();
      }),
    signal,
  );
}
