import Papa from 'papaparse';

// Without it, Excel reads the file in the system's legacy encoding.
const BYTE_ORDER_MARK = '\uFEFF';
// Papa's default pattern misses multi-line cells, leading spaces and full-width signs.
const FORMULA_START = /^[\t\r\n]|^[\s\p{Cc}\p{Cf}]*[=+\-@＝＋－＠]/u;

const CELL_READERS = {
  title: (entry) => entry.title,
  site: (entry) => entry.site,
  quality: (entry) => entry.quality,
  height: (entry) => entry.height || '',
  durationSec: (entry) => entry.durationSec || '',
  sizeBytes: (entry) => entry.sizeBytes,
  // Spreadsheets read "2027-01-08 18:26:11" as a date, and the ISO form as text.
  savedAt: (entry) => entry.savedAt.slice(0, 19).replace('T', ' '),
  sourceUrl: (entry) => entry.sourceUrl,
};

/** `columnLabels` maps each field of CELL_READERS to its translated heading. */
export function buildHistoryCsv(entries, columnLabels) {
  const table = {
    fields: Object.keys(CELL_READERS).map((field) => columnLabels[field]),
    data: entries.map((entry) => Object.values(CELL_READERS).map((readCell) => readCell(entry))),
  };
  // Quoting all text also protects a title in spreadsheets that split cells at semicolons.
  const shouldQuoteCell = (value) => typeof value === 'string';
  return (
    BYTE_ORDER_MARK +
    Papa.unparse(table, { quotes: shouldQuoteCell, escapeFormulae: FORMULA_START })
  );
}
