export const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;

/** Returns a `[dottedKey, message]` pair for each string in the nested `messages` object. */
export function listMessageEntries(messages, prefix = '') {
  return Object.entries(messages).flatMap(([name, value]) =>
    typeof value === 'string'
      ? [[prefix + name, value]]
      : listMessageEntries(value, `${prefix}${name}.`),
  );
}
