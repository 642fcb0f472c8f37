import { setTimeout as sleep } from 'node:timers/promises';
import { runExpo } from './preview/runExpo.js';

const POLL_INTERVAL_MS = 250;

async function waitForPage(url) {
  while (!(await fetch(url).catch(() => null))?.ok) await sleep(POLL_INTERVAL_MS);
}

/** Starts Metro on loopback for the browser preview. */
export function startPreview({ port, apiUrl, issuerUrl }) {
  const url = `http://localhost:${port}`;
  const metro = runExpo(['start', '--web', '--localhost', '--port', String(port)], {
    env: { BROWSER: 'none', EXPO_PUBLIC_API_URL: apiUrl, EXPO_PUBLIC_ISSUER_URL: issuerUrl },
    stdio: ['ignore', 'ignore', 'inherit'],
    reject: false,
  });

  async function rejectOnExit() {
    const { exitCode } = await metro;
    throw new Error(`Metro exited with code ${exitCode}.`);
  }

  return {
    url,
    waitUntilReady: () => Promise.race([waitForPage(url), rejectOnExit()]),
    async close() {
      metro.kill();
      await metro;
    },
  };
}
