import { AppError } from '@stowreel/contract';
import { PROXY_STATUS } from '../../../network/guardProxy.js';
import {
  createPrivateAddressError,
  createSourceError,
  createStatusError,
} from '../../../network/sourceErrors.js';

// In order of precedence. A bot check also asks to sign in, and a region gate is "not available".
const EXPLICIT_REASONS = {
  source_blocked:
    /not a bot|captcha|cloudflare|anti-bot|HTTP Error 4(12|29)|too many requests|rate.limit|\bIP\b.{0,30}(blocked|unable)|try (again )?later|request (is|has been) (blocked|rejected)|impersonat|JS challenge|challenge data|fresh cookies/i,
  drm: /\bDRM\b|widevine|fairplay|playready/i,
  region:
    /geo.?(restrict|block)|(in|from) your (country|region|location|area)|only available in|outside (of )?the|\bVPN\b/i,
  login:
    /\b(log|sign)(ged|ed)?.?in\b|--cookies|--username|password|private|(members|supporter|embed).only|registered users|subscri(ber|ption)|premium|purchase|\bage\b|authenticat/i,
  live: /live (event|broadcast|stream(?! recording))|livestream(?! has ended)|not started yet|premieres? (in|will)|not (currently )?live|is offline/i,
};
const FALLBACK_REASONS = {
  source_unreachable:
    /timed out|connection (reset|refused|aborted)|closed connection|urlopen error|\bSSL|unable to (download|connect)|IncompleteRead|(Transport|Proxy)Error/i,
  no_video: /no (video|media)|not a video|does not (contain|have) (a|any) video/i,
  not_found:
    /removed|deleted|unavailable|(not|no longer) available|not (be )?found|(not|n't|no longer) exist|terminated|suspended|has ended|expired/i,
};
const REASON_BY_PROXY_STATUS = {
  [PROXY_STATUS.deniedHost]: 'denied',
  [PROXY_STATUS.lookupFailed]: 'source_unreachable',
};

const HTTP_STATUS = /(?:HTTP Error|Tunnel connection failed:|tunnel failed, response) (\d{3})/;
const REDIRECT_TO_LOGIN_PAGE = /Unsupported URL: [^?\s]*\/(log|sign)[-_]?in([/?.]|$)/i;

function findReason(patterns, message) {
  return Object.keys(patterns).find((reason) => patterns[reason].test(message));
}

function createReasonError(reason) {
  return createSourceError(reason, `yt-dlp failed with an error of kind ${reason}.`);
}

/** Converts yt-dlp's stderr to an AppError that repeats none of it. */
export function classifyExtractorError(stderr) {
  const errorText = stderr.match(/^ERROR: ([^]*?)(?=^(?:ERROR|WARNING): |$(?![^]))/m)?.[1] ?? '';
  if (REDIRECT_TO_LOGIN_PAGE.test(errorText.trim())) return createReasonError('login');

  // Words in the video id or in a link say nothing about the error.
  const message = errorText
    .replace(/^\[.*?\] ((?!Unable )[^:\n]*: )?/, '')
    .replace(/\w+:\/\/\S+/g, '');
  const statusCode = Number(errorText.match(HTTP_STATUS)?.[1]);
  if (statusCode === PROXY_STATUS.privateAddress) return createPrivateAddressError();

  const reason = REASON_BY_PROXY_STATUS[statusCode] ?? findReason(EXPLICIT_REASONS, message);
  if (reason) return createReasonError(reason);
  if (statusCode) return createStatusError(statusCode);

  const fallbackReason = findReason(FALLBACK_REASONS, message);
  if (fallbackReason) return createReasonError(fallbackReason);
  return new AppError('unsupported_site', 'yt-dlp found no video at the URL.');
}
