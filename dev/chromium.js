import which from 'which';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

// This list replaces Playwright's, because Chromium reads only the last --disable-features.
const DISABLED_FEATURES = [
  // These use the network by themselves.
  'AimEnabled',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PreconnectToSearch',
  // These change navigation in ways that Playwright does not expect.
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'HttpsUpgrades',
  'PaintHolding',
  // These load a hidden address-bar page, which costs each window as much CPU time as the app.
  'WebUIOmniboxAimPopup',
  'WebUIOmniboxPopup',
];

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
      `--disable-features=${DISABLED_FEATURES.join(',')}`,
      '--no-proxy-server',
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost',
    ],
  };
}
