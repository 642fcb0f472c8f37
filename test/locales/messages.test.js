import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { DEFAULT_LANGUAGE, MESSAGES_BY_LANGUAGE } from '../../locales/languages.js';
import { listMessageEntries, PLURAL_SUFFIX } from './support/messageEntries.js';

const ROOT_DIRECTORY = path.join(import.meta.dirname, '..', '..');
const SOURCE_DIRECTORIES = ['app', 'components', 'engine', 'locales'];

function listKeys(messages) {
  return listMessageEntries(messages).map(([key]) => key);
}

/** Returns each string literal in the source that starts with one of `subjects` and a dot. */
function listUsedKeys(subjects) {
  const keyLiteral = new RegExp(`(?<=['"])(${subjects.join('|')})\\.[\\w.]+(?=['"])`, 'g');
  return SOURCE_DIRECTORIES.map((name) => path.join(ROOT_DIRECTORY, name)).flatMap((directory) =>
    readdirSync(directory, { recursive: true })
      .filter((filePath) => /\.jsx?$/.test(filePath))
      .flatMap(
        (filePath) => readFileSync(path.join(directory, filePath), 'utf8').match(keyLiteral) ?? [],
      ),
  );
}

const defaultMessages = MESSAGES_BY_LANGUAGE[DEFAULT_LANGUAGE];
const defaultKeys = listKeys(defaultMessages);
const definedKeys = [...new Set(defaultKeys.map((key) => key.replace(PLURAL_SUFFIX, '')))];
const usedKeys = listUsedKeys(Object.keys(defaultMessages));

test('every key in the source has a message', () => {
  assert.deepEqual(
    usedKeys.filter((key) => !definedKeys.includes(key)),
    [],
  );
});

test('every message is used', () => {
  assert.deepEqual(
    definedKeys.filter((key) => !usedKeys.includes(key)),
    [],
  );
});

for (const [language, messages] of Object.entries(MESSAGES_BY_LANGUAGE)) {
  test(`${language} has every message, in each of its plural forms`, () => {
    const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
    const expectedKeys = definedKeys.flatMap((key) =>
      defaultKeys.includes(key) ? key : pluralCategories.map((category) => `${key}_${category}`),
    );
    assert.deepEqual(listKeys(messages).sort(), expectedKeys.sort());
  });
}
