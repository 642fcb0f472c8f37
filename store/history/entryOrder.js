import { getSearchText } from './entrySearch.js';

function compareStrings(first, second) {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}

/** UTC ISO timestamps order as text. The id breaks ties the same way on every phone. */
function compareNewestFirst(first, second) {
  return compareStrings(second.savedAt, first.savedAt) || compareStrings(first.id, second.id);
}

// Intl.Collator on Hermes makes a native call per comparison, which is too slow for a long list.
function sortByTitle(entries) {
  return entries
    .map((entry) => ({
      entry,
      // Padding puts "Part 2" before "Part 10".
      sortKey: getSearchText(entry).replace(/\d+/g, (digits) => digits.padStart(12, '0')),
    }))
    .sort((first, second) => compareStrings(first.sortKey, second.sortKey))
    .map(({ entry }) => entry);
}

const SORTERS = {
  newest: (entries) => entries,
  oldest: (entries) => [...entries].reverse(),
  largest: (entries) => [...entries].sort((first, second) => second.sizeBytes - first.sizeBytes),
  smallest: (entries) => [...entries].sort((first, second) => first.sizeBytes - second.sizeBytes),
  title: sortByTitle,
};

/** Returns `entries`, which must be newest first, in `sortOrder`. */
export function sortEntries(entries, sortOrder) {
  return SORTERS[sortOrder](entries);
}

/** Merges unordered `addedEntries` into newest-first `entries` without sorting those again. */
export function insertEntries(entries, addedEntries) {
  const mergedEntries = [];
  let index = 0;
  for (const addedEntry of [...addedEntries].sort(compareNewestFirst)) {
    while (index < entries.length && compareNewestFirst(entries[index], addedEntry) < 0) {
      mergedEntries.push(entries[index]);
      index += 1;
    }
    mergedEntries.push(addedEntry);
  }
  return mergedEntries.concat(entries.slice(index));
}
