const CALL_LATENCY_MS = 1;
// How long JavaScript runs in the background with neither a service nor background time.
const GRACE_PERIOD_MS = 20;

export const waitForDelay = (delayMs) => new Promise((resolve) => setTimeout(resolve, delayMs));

/**
 * One run of the app. Service calls block while it is suspended, and never return once it has
 * been killed, so a killed engine can no longer affect `device`.
 */
export function createAppProcess({ device, clock }) {
  const listenersByEvent = { network: new Set(), lifecycle: new Set() };
  let resumeCallbacks = [];
  let awakeUntilMs = 0;
  let holdCount = 0;
  let remainingBoundaryCount = Infinity;

  const isKilled = () => remainingBoundaryCount <= 0;
  const isSuspended = () => !device.isForeground && holdCount === 0 && clock.now() > awakeUntilMs;
  const isRunning = () => !isKilled() && !isSuspended();

  async function waitUntilRunning() {
    while (!isRunning()) await new Promise((resolve) => resumeCallbacks.push(resolve));
  }

  function wakeProcess() {
    awakeUntilMs = clock.now() + GRACE_PERIOD_MS;
    resumeCallbacks.forEach((resume) => resume());
    resumeCallbacks = [];
  }

  /** Returns the function that ends the hold. */
  function preventSuspension() {
    holdCount += 1;
    return () => {
      holdCount -= 1;
      wakeProcess();
    };
  }

  /** Each service call has a boundary before and after its effect. A kill can land on any. */
  function crossBoundary() {
    remainingBoundaryCount -= 1;
    return isRunning() ? undefined : waitUntilRunning();
  }

  function recordCall(name, argument) {
    const call = { name, argument, timeMs: clock.now() };
    device.calls.push(call);
    device.onCall(call);
  }

  /** Makes each of `methods` an asynchronous native call. */
  function createService(serviceName, methods) {
    const wrapMethod =
      (name, method) =>
      async (...args) => {
        await waitForDelay(CALL_LATENCY_MS);
        await crossBoundary();
        recordCall(name, args[0]);
        if (device.serviceErrors.has(name)) throw device.serviceErrors.get(name);
        try {
          return await method(...args);
        } finally {
          await crossBoundary();
        }
      };
    return Object.fromEntries(
      Object.entries(methods).map(([key, method]) => [
        key,
        wrapMethod(`${serviceName}.${key}`, method),
      ]),
    );
  }

  function subscribeToEvent(eventName, listener) {
    listenersByEvent[eventName].add(listener);
    return () => listenersByEvent[eventName].delete(listener);
  }

  async function emitEvent(eventName, getValue) {
    await waitUntilRunning();
    listenersByEvent[eventName].forEach((listener) => listener(getValue()));
  }

  function killProcess({ afterBoundaryCount = 0 } = {}) {
    remainingBoundaryCount = Math.min(remainingBoundaryCount, afterBoundaryCount);
  }

  return {
    isKilled,
    isRunning,
    waitUntilRunning,
    wakeProcess,
    preventSuspension,
    killProcess,
    recordCall,
    createService,
    subscribeToEvent,
    emitEvent,
  };
}
