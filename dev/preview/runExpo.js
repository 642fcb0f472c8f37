import { execa } from 'execa';

/** Runs the Expo CLI on the preview. `options` go to execa. */
export function runExpo(commandArguments, { env, ...options } = {}) {
  return execa('expo', commandArguments, {
    // NativeWind reads the app config of the working directory.
    cwd: import.meta.dirname,
    preferLocal: true,
    env: {
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_NO_TYPESCRIPT_SETUP: '1',
      // Without it `expo start` downloads the native debugger, even offline.
      EXPO_UNSTABLE_HEADLESS: '1',
      ...env,
    },
    ...options,
  });
}
