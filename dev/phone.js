import { execa } from 'execa';
import which from 'which';
import { PORTS } from './ports.js';

const SERVER_PORT = `tcp:${PORTS.server}`;

function exitWithMessage(message) {
  console.error(message);
  process.exit(1);
}

async function prepareAndroid() {
  if (!(await which('adb', { nothrow: true }))) {
    exitWithMessage('npm run android needs the Android SDK, with adb on PATH.');
  }
  // The development server listens on loopback, so the device's port is forwarded to it.
  const { failed } = await execa({ reject: false })`adb reverse ${SERVER_PORT} ${SERVER_PORT}`;
  if (failed) {
    exitWithMessage('Connect one Android device or start one emulator, or set ANDROID_SERIAL.');
  }
}

// The iOS simulator shares the Mac's loopback interface and needs no forwarding.
async function prepareIos() {
  if (!(await which('xcodebuild', { nothrow: true }))) {
    exitWithMessage('npm run ios needs a Mac with Xcode.');
  }
}

const [platform, ...expoArguments] = process.argv.slice(2);
await (platform === 'ios' ? prepareIos() : prepareAndroid());

const { exitCode } = await execa('expo', [`run:${platform}`, ...expoArguments], {
  env: { EXPO_NO_TELEMETRY: '1', EXPO_NO_TYPESCRIPT_SETUP: '1' },
  preferLocal: true,
  reject: false,
  stdio: 'inherit',
});
process.exitCode = exitCode ?? 1;
