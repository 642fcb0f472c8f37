export const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;

/** Returns a `[dottedKey, sentence]` pair for each string in the nested `sentences` object. */
export function listSentenceEntries(sentences, prefix = '') {
  return Object.entries(sentences).flatMap(([name, value]) =>
    typeof value === 'string'
      ? [[prefix + name, value]]
      : listSentenceEntries(value, `${prefix}${name}.`),
  );
}
