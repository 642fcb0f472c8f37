import { AsyncLocalStorage } from 'node:async_hooks';
import { device, isAndroid } from './device.js';

const outsideAppContext = new AsyncLocalStorage();

/** Runs `task` as the operating system or the server, whose timers never stop. */
export const runOutsideApp = (task) => outsideAppContext.run(true, task);

export function sleepOutsideApp(durationMs) {
  return new Promise((resolve) => runOutsideApp(() => setTimeout(resolve, durationMs)));
}

/** iOS runs no JavaScript at all in the background, except while the app holds background time. */
export function isSuspended() {
  return !isAndroid && device.appState === 'background' && !device.hasBackgroundTime;
}

/** Android stops the timers and the network access of a background app that runs no service. */
function isRestricted() {
  return isAndroid && device.appState === 'background' && !device.foregroundService?.isInForeground;
}

export function hasNetworkAccess() {
  return device.networkType !== 'NONE' && !isRestricted();
}

export function runDeferredCallbacks() {
  device.deferredCallbacks.splice(0).forEach((callback) => callback());
}

/** Call after `jest.useFakeTimers()`. */
export function installStoppableTimers() {
  const setFakeTimeout = global.setTimeout;
  function setStoppableTimeout(callback, delayMs) {
    if (outsideAppContext.getStore()) return setFakeTimeout(callback, delayMs);
    return setFakeTimeout(() => {
      if (isSuspended() || isRestricted()) device.deferredCallbacks.push(callback);
      else callback();
    }, delayMs);
  }
  // Testing Library detects fake timers by the properties of `setTimeout`.
  global.setTimeout = Object.assign(setStoppableTimeout, setFakeTimeout);
}

/** Wraps an asynchronous native function, whose result does not reach a suspended app. */
export function deferWhileSuspended(nativeFunction) {
  return async (...parameters) => {
    try {
      return await nativeFunction(...parameters);
    } finally {
      if (isSuspended()) await new Promise((resolve) => device.deferredCallbacks.push(resolve));
    }
  };
}
