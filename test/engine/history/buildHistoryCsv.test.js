import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import Papa from 'papaparse';
import { buildHistoryCsv } from '../../../engine/history/buildHistoryCsv.js';
import { buildEntry } from '../../store/history/support/buildEntry.js';

const COLUMN_LABELS = {
  title: 'Title',
  site: 'Site',
  quality: 'Quality',
  height: 'Height',
  durationSec: 'Length',
  sizeBytes: 'Size',
  savedAt: 'Saved',
  sourceUrl: 'Link',
};

function exportAndParse(overrides) {
  const text = buildHistoryCsv([buildEntry(1, overrides)], COLUMN_LABELS);
  return Papa.parse(text, { header: true, delimiter: ',' }).data[0];
}

describe('buildHistoryCsv', () => {
  it('starts with a byte order mark', () => {
    assert.equal(buildHistoryCsv([], COLUMN_LABELS)[0], '\uFEFF');
  });

  it('writes one labelled column per field', () => {
    assert.deepEqual(exportAndParse(), {
      Title: 'Video 1',
      Site: 'videos.test',
      Quality: '720p',
      Height: '720',
      Length: '65',
      Size: '5000000',
      Saved: '2026-03-01 12:01:00',
      Link: 'https://videos.test/watch/1',
    });
  });

  it('leaves an unknown duration empty', () => {
    assert.equal(exportAndParse({ durationSec: 0 }).Length, '');
  });

  for (const title of ['رحلة إلى البحر', 'हिन्दी गाना 🎵', 'a, "b"\nc', '1+1=2']) {
    it(`keeps the title ${JSON.stringify(title)}`, () => {
      assert.equal(exportAndParse({ title }).Title, title);
    });
  }

  for (const title of ['=1+1', '+1', '-1', '@SUM(A1)', '\t=1', ' =1', '=1\n+1', '＝1+1']) {
    it(`marks the title ${JSON.stringify(title)} as text`, () => {
      assert.equal(exportAndParse({ title }).Title, `'${title}`);
    });
  }
});
