import { readFile } from 'node:fs/promises';
import formBody from '@fastify/formbody';
import { registerDeletionPage } from './deletionPage.js';
import { registerPrivacyPage } from './privacyPage.js';
import { registerSupportPage } from './supportPage.js';

const ASSETS = [
  { name: 'pages.css', contentType: 'text/css; charset=utf-8', specifier: './assets/pages.css' },
  { name: 'mark.svg', contentType: 'image/svg+xml', specifier: './assets/mark.svg' },
  {
    name: 'inter.woff2',
    contentType: 'font/woff2',
    specifier: '@fontsource-variable/inter/files/inter-latin-wght-normal.woff2',
  },
];

async function registerAssets(app) {
  for (const { name, contentType, specifier } of ASSETS) {
    const content = await readFile(new URL(import.meta.resolve(specifier)));
    app.get(`/assets/${name}`, (_request, reply) =>
      reply.type(contentType).header('cache-control', 'public, max-age=3600').send(content),
    );
  }
}

export async function registerPageRoutes(app, context) {
  await app.register(formBody);
  await registerAssets(app);
  registerSupportPage(app, context);
  registerPrivacyPage(app);
  registerDeletionPage(app, context);
}
