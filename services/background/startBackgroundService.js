import BackgroundService from 'react-native-background-actions';

/**
 * Resolves once the service runs its task. `BackgroundService.start` resolves earlier, before
 * Android has called `startForeground`, and stopping the service in that interval crashes the app.
 */
export function startBackgroundService(notificationOptions) {
  return new Promise((resolve, reject) => {
    function runUntilStopped() {
      resolve();
      // When a task resolves, the library stops the current service, even one started later.
      return new Promise(() => {});
    }
    const options = { taskName: 'downloads', ...notificationOptions };
    BackgroundService.start(runUntilStopped, options).catch(reject);
  });
}
