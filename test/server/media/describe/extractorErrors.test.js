import assert from 'node:assert/strict';
import { test } from 'node:test';
import { classifyExtractorError } from '../../../../server/media/describe/extractor/extractorErrors.js';

const COOKIES_HINT = 'Use --cookies-from-browser or --cookies for the authentication.';
const MESSAGES_BY_REASON = {
  source_blocked: [
    `Sign in to confirm you’re not a bot. ${COOKIES_HINT}`,
    'Got HTTP Error 403 caused by Cloudflare anti-bot challenge',
    'Unable to download webpage: HTTP Error 403: Forbidden',
    'Your IP address is blocked from accessing this post',
    'Your IP address is unable to access the Reddit API',
    'Request is blocked by server (412), please wait and try later.',
    'Unable to download webpage: HTTP Error 412: Precondition Failed',
    'This request has been blocked due to its TLS fingerprint.',
    'Unable to solve JS challenge',
    'Fresh cookies (not necessarily logged in) are needed',
  ],
  drm: ['This video is DRM protected'],
  region: [
    'Video unavailable. The uploader has not made this video available in your country',
    'This video is not available from your location due to geo restriction',
    'Unable to download webpage: HTTP Error 451: Unavailable For Legal Reasons',
    'This video is restricted\nYou might want to use a VPN or a proxy server',
  ],
  login: [
    'Video unavailable. This video is private',
    `Sign in to confirm your age. ${COOKIES_HINT}`,
    'This video is only available for registered users',
    'This is a supporter-only video',
    'Cannot download embed-only video without embedding URL.',
    'This video is protected by a password, use the --video-password option',
  ],
  live: [
    'This live event will begin in 3 hours.',
    'Premieres in 2 days',
    'This live broadcast has not yet started',
  ],
  not_found: [
    'Video unavailable. This video has been removed by the uploader',
    'Broadcast no longer exists',
    'This live stream recording is not available.',
    'This livestream has ended',
  ],
  no_video: ['No video could be found in this post', 'No video formats found!'],
  source_unreachable: [
    'Unable to download webpage: timed out',
    'Unable to download webpage: HTTP Error 503: Service Unavailable',
  ],
  denied: ['Unable to download webpage: <urlopen error Tunnel connection failed: 471 Unknown>'],
};

for (const [reason, messages] of Object.entries(MESSAGES_BY_REASON)) {
  test(`recognises ${reason}`, () => {
    for (const message of messages) {
      assert.equal(
        classifyExtractorError(`ERROR: [site] a1: ${message}\n`).reason,
        reason,
        message,
      );
    }
  });
}

test('ignores words in the video id', () => {
  const stderr = 'ERROR: [generic] private-drm: Unable to download webpage: HTTP Error 404';
  assert.equal(classifyExtractorError(stderr).reason, 'not_found');
});

test('ignores words in warnings and links', () => {
  const stderr = 'WARNING: login failed\nERROR: Unsupported URL: https://videos.test/private/drm\n';
  const { code, reason } = classifyExtractorError(stderr);
  assert.deepEqual({ code, reason }, { code: 'unsupported_site', reason: undefined });
});

test('treats a redirect to a sign-in page as a login gate', () => {
  const stderr = 'ERROR: Unsupported URL: https://videos.test/accounts/login?next=/v/1\n';
  assert.equal(classifyExtractorError(stderr).reason, 'login');
});
