import path from 'node:path';
import { execa } from 'execa';

const PROFILE_DIRECTORY = path.join(import.meta.dirname, '..', '.data', 'chromium');

/** Opens `url` in a phone-sized window. Without a display Chromium exits, which is not an error. */
export function openPhoneWindow({ executablePath, args }, url) {
  const windowArguments = [
    `--app=${url}`,
    `--user-data-dir=${PROFILE_DIRECTORY}`,
    '--window-size=390,844',
    '--no-first-run',
    // Chromium refuses to start as root with its sandbox on.
    ...(process.getuid?.() === 0 ? ['--no-sandbox'] : []),
  ];
  const browser = execa(executablePath, [...args, ...windowArguments], {
    stdio: 'ignore',
    reject: false,
  });
  return { close: () => browser.kill() };
}
