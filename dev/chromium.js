import which from 'which';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Returns Playwright launch options for the system's Chromium, limited to loopback hosts. */
export function getChromiumLaunchOptions() {
  const executablePath = EXECUTABLE_NAMES.map((name) => which.sync(name, { nothrow: true })).find(
    Boolean,
  );
  if (!executablePath) throw new Error(`None of ${EXECUTABLE_NAMES.join(', ')} is on PATH.`);
  return {
    executablePath,
    args: [
      '--disable-background-networking',
      '--no-proxy-server',
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost',
    ],
  };
}
