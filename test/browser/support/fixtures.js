import { test as baseTest, expect } from '@playwright/test';
import { createPhone } from './createPhone.js';
import { startBackend } from './startBackend.js';

// Chromium itself logs each failed request: an API refusal, or its own favicon request offline.
const FAILED_REQUEST_LOG = /^Failed to load resource/;

/** Adds console errors, warnings, exceptions and requests to other origins to `problems`. */
function collectProblems(context, { apiUrl, issuerUrl }, problems) {
  const allowedOrigins = [process.env.PREVIEW_URL, apiUrl, issuerUrl].map(
    (url) => new URL(url).origin,
  );
  context.on('weberror', (webError) => problems.push(`exception: ${webError.error().stack}`));
  context.on('console', (message) => {
    const { url } = message.location();
    const isExpectedFailure =
      FAILED_REQUEST_LOG.test(message.text()) &&
      (url.startsWith(apiUrl) || url.endsWith('/favicon.ico'));
    if (['error', 'warning'].includes(message.type()) && !isExpectedFailure) {
      problems.push(`console ${message.type()}: ${message.text()} (${url})`);
    }
  });
  context.on('request', (request) => {
    const { protocol, origin } = new URL(request.url());
    if (protocol !== 'data:' && !allowedOrigins.includes(origin)) {
      problems.push(`request: ${request.url()}`);
    }
  });
}

export const test = baseTest.extend({
  backend: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from the pattern.
    async ({}, provide) => {
      const backend = await startBackend();
      await provide(backend);
      await backend.close();
    },
    { scope: 'worker' },
  ],

  site: ({ backend }, provide) => provide(backend.site),

  /** Each call installs the app on another phone. Extra options go to `browser.newContext`. */
  launchPhone: async ({ browser, backend }, provide) => {
    const contexts = [];
    const problems = [];

    await provide(async (options = {}) => {
      const {
        path = '/',
        apiUrl = backend.server.url,
        acceptsNotice = true,
        ...contextOptions
      } = options;
      const settings = { apiUrl, issuerUrl: backend.issuerUrl };
      const context = await browser.newContext({
        baseURL: process.env.PREVIEW_URL,
        ...contextOptions,
      });
      contexts.push(context);
      collectProblems(context, settings, problems);
      await context.addInitScript((previewSettings) => {
        window.previewSettings = previewSettings;
      }, settings);

      const phone = createPhone(await context.newPage());
      await phone.page.goto(path);
      if (acceptsNotice) await phone.acceptNotice();
      return phone;
    });

    await Promise.all(contexts.map((context) => context.close()));
    expect(problems).toEqual([]);
  },

  /** A new install, on Home. */
  phone: async ({ launchPhone }, provide) => provide(await launchPhone()),

  page: ({ phone }, provide) => provide(phone.page),
});

export { expect };
