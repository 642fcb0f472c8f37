import { AppError } from '@stowreel/contract';
import { fetchManifestText } from '../../../network/manifestText.js';
import { getHeight, needsProbe } from '../format.js';
import { runWithTimeout } from '../runWithTimeout.js';
import { inspectFile } from './inspectFile.js';
import { inspectSegments } from './inspectSegments.js';
import { readManifestFacts } from './manifestFacts.js';

// Left between the last request and the deadline, for ffprobe.
const DEADLINE_MARGIN_MS = 1000;
const TRANSIENT_REASONS = ['source_unreachable', 'source_blocked', 'damaged'];

function canRankAsDeclared(format) {
  return !format.video || getHeight(format) > 0;
}

function inspectContent({ format, context, signal }) {
  const { delivery, sizeBytes } = format.stream;
  if (delivery === 'hls' || delivery === 'fragments') {
    return inspectSegments({ format, context, signal });
  }
  const isFullyDeclared = sizeBytes && format.durationSec && !needsProbe(format);
  if (delivery === 'extractor' || isFullyDeclared) return { ...format, isInspected: true };
  return inspectFile({ format, context, signal });
}

function applyManifestFacts(format, { durationSec, hasSeveralPeriods }) {
  // More exact than a sum of fragments, since a template gives the last one the full duration.
  const timedFormat = { ...format, durationSec: durationSec ?? format.durationSec };
  if (!hasSeveralPeriods) return timedFormat;
  const { fragments, extractorInfo } = format.stream;
  if (!fragments || !extractorInfo.formats[0].is_dash_periods) {
    throw new AppError('unsupported_site', 'yt-dlp did not join the periods of the DASH manifest.');
  }
  return { ...timedFormat, stream: { ...format.stream, delivery: 'extractor' } };
}

/** Checks the formats of one video against their source, and fetches each manifest once. */
export function createInspector(context) {
  const { network, limits, deadlineAt } = context;
  const factsByManifestUrl = new Map();

  function runRequests(maxDurationMs, task) {
    const remainingMs = Math.round(deadlineAt - DEADLINE_MARGIN_MS - performance.now());
    const timeoutMs = Math.max(Math.min(maxDurationMs, remainingMs), 0);
    return runWithTimeout({ timeoutMs, signal: context.signal }, task);
  }

  async function fetchManifestFacts({ manifestUrl, stream }) {
    // A failure is no refusal: yt-dlp has just read it, and some sites serve it only once.
    const manifest = await runRequests(limits.inspectTimeoutMs, (signal) =>
      fetchManifestText({ network, stream: { ...stream, url: manifestUrl }, signal }),
    ).catch(() => null);
    return manifest ? readManifestFacts(manifest.text) : {};
  }

  function loadManifestFacts(format) {
    if (!format.manifestUrl) return Promise.resolve({});
    if (!factsByManifestUrl.has(format.manifestUrl)) {
      factsByManifestUrl.set(format.manifestUrl, fetchManifestFacts(format));
    }
    return factsByManifestUrl.get(format.manifestUrl);
  }

  /** Falls back to what a format declares when its source fails in a way that fetching retries. */
  async function inspectOrTrust(format) {
    const maxDurationMs = canRankAsDeclared(format) ? limits.inspectTimeoutMs : Infinity;
    try {
      return await runRequests(maxDurationMs, (signal) =>
        inspectContent({ format, context, signal }),
      );
    } catch (error) {
      if (!canRankAsDeclared(format) || !TRANSIENT_REASONS.includes(error.reason)) throw error;
      return { ...format, isInspected: true };
    }
  }

  /** Resolves to the inspected or rejected format, or to the formats that replace it. */
  async function inspectFormat(format) {
    try {
      const [facts, result] = await Promise.all([
        loadManifestFacts(format),
        inspectOrTrust(format),
      ]);
      return Array.isArray(result) ? result : applyManifestFacts(result, facts);
    } catch (error) {
      context.signal.throwIfAborted();
      if (!(error instanceof AppError) || error.reason === 'busy') throw error;
      // Protected media often also fails to load, and the manifest then has the real cause.
      const rejection = await loadManifestFacts(format).then(
        () => error,
        (manifestError) => manifestError,
      );
      return { ...format, rejection };
    }
  }

  /** Raises the manifest's original language where the extractor ranks all languages equally. */
  async function markOriginalLanguage(formats) {
    const audioFormats = formats.filter(({ audio, language }) => audio && language);
    const countDistinct = (field) => new Set(audioFormats.map((format) => format[field])).size;
    if (countDistinct('language') < 2 || countDistinct('languagePreference') > 1) return formats;
    const formatWithManifest = audioFormats.find(({ manifestUrl }) => manifestUrl) ?? {};
    // A refusal in the manifest surfaces when its formats are inspected.
    const { originalLanguage } = await loadManifestFacts(formatWithManifest).catch(() => ({}));
    return formats.map((format) =>
      originalLanguage && format.language === originalLanguage
        ? { ...format, languagePreference: format.languagePreference + 1 }
        : format,
    );
  }

  return { inspectFormat, markOriginalLanguage };
}
