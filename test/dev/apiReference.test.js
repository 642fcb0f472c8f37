import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import {
  API_REFERENCE_URL,
  renderApiReference,
} from '../../dev/apiReference/renderApiReference.js';

test('docs/api.md matches the routes', async () => {
  assert.equal(
    await readFile(API_REFERENCE_URL, 'utf8'),
    await renderApiReference(),
    'docs/api.md is stale: run `npm run docs:api`',
  );
});
