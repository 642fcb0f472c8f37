import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { DEFAULT_LANGUAGE, SENTENCES_BY_LANGUAGE } from '../../locales/languages.js';
import { listSentenceEntries, PLURAL_SUFFIX } from './support/sentenceEntries.js';

const ROOT_DIRECTORY = path.join(import.meta.dirname, '..', '..');
const SOURCE_DIRECTORIES = ['app', 'components', 'engine', 'locales'];

function listKeys(sentences) {
  return listSentenceEntries(sentences).map(([key]) => key);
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

const defaultSentences = SENTENCES_BY_LANGUAGE[DEFAULT_LANGUAGE];
const defaultKeys = listKeys(defaultSentences);
const definedKeys = [...new Set(defaultKeys.map((key) => key.replace(PLURAL_SUFFIX, '')))];
const usedKeys = listUsedKeys(Object.keys(defaultSentences));

test('every key in the source has a sentence', () => {
  assert.deepEqual(
    usedKeys.filter((key) => !definedKeys.includes(key)),
    [],
  );
});

test('every sentence is used', () => {
  assert.deepEqual(
    definedKeys.filter((key) => !usedKeys.includes(key)),
    [],
  );
});

for (const [language, sentences] of Object.entries(SENTENCES_BY_LANGUAGE)) {
  test(`${language} has every sentence, in each of its plural forms`, () => {
    const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
    const expectedKeys = definedKeys.flatMap((key) =>
      defaultKeys.includes(key) ? key : pluralCategories.map((category) => `${key}_${category}`),
    );
    assert.deepEqual(listKeys(sentences).sort(), expectedKeys.sort());
  });
}
