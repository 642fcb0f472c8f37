import assert from 'node:assert/strict';
import { test } from 'node:test';
import { listSingleFileMpdFormats } from '../../../../server/media/describe/direct/mpdFormats.js';
import { readManifestFacts } from '../../../../server/media/describe/inspect/manifestFacts.js';

const STREAM = { url: 'https://videos.test/clip/manifest.mpd' };

function renderMpd(...periods) {
  const body = periods.map((period) => `<Period>${period}</Period>`).join('');
  return `<?xml version="1.0"?><MPD mediaPresentationDuration="PT1H2M3.5S">${body}</MPD>`;
}

function renderAudioSet(language, role) {
  return `<AdaptationSet mimeType="audio/mp4" lang="${language}">
    ${role ? `<Role value="${role}"/>` : ''}
    <Representation><BaseURL>${language}.m4a?a=1&amp;b=2</BaseURL></Representation>
  </AdaptationSet>`;
}

test('reads the duration', () => {
  assert.equal(readManifestFacts(renderMpd('')).durationSec, 3723.5);
});

test('notices several periods', () => {
  assert.equal(readManifestFacts(renderMpd('', '')).hasSeveralPeriods, true);
});

test('the main role marks the original language', () => {
  const mpd = renderMpd(renderAudioSet('en') + renderAudioSet('ur', 'main'));
  assert.equal(readManifestFacts(mpd).originalLanguage, 'ur');
});

test('without a main role, the first language that is not a dub is the original', () => {
  const mpd = renderMpd(renderAudioSet('en', 'dub') + renderAudioSet('ur') + renderAudioSet('hi'));
  assert.equal(readManifestFacts(mpd).originalLanguage, 'ur');
});

test('resolves the nested base URLs of a single-file representation', () => {
  const mpd = renderMpd(`<BaseURL>audio/</BaseURL>${renderAudioSet('ur')}`);
  const [{ stream }] = listSingleFileMpdFormats(mpd, STREAM);
  assert.equal(stream.url, 'https://videos.test/clip/audio/ur.m4a?a=1&b=2');
});

test('leaves a manifest with segment files to yt-dlp', () => {
  const mpd = renderMpd(`<SegmentTemplate media="$Number$.m4s"/>${renderAudioSet('ur')}`);
  assert.equal(listSingleFileMpdFormats(mpd, STREAM), null);
});
