import { createHmac, timingSafeEqual } from 'node:crypto';
import { AppError } from '@stowreel/contract';

function computeSignature(settings, path, expires) {
  return createHmac('sha256', settings.signingSecret)
    .update(`url:${path}?${expires}`)
    .digest('base64url');
}

/** Returns the public URL of `path`, usable without a bearer token until the Date `expiresAt`. */
export function createSignedUrl(settings, path, expiresAt) {
  const expires = expiresAt.getTime();
  const signature = computeSignature(settings, path, expires);
  return `${settings.publicUrl}${path}?expires=${expires}&signature=${signature}`;
}

/** Returns an `onRequest` hook that accepts only unexpired results of `createSignedUrl`. */
export function createSignatureVerifier({ settings, clock }) {
  return async function verifySignature(request) {
    const { expires, signature } = request.query;
    const [path] = request.url.split('?');
    const expected = Buffer.from(computeSignature(settings, path, expires));
    const actual = Buffer.from(String(signature));
    if (actual.length !== expected.length || !timingSafeEqual(actual, expected)) {
      throw new AppError('forbidden', 'The URL signature is invalid');
    }
    if (Number(expires) <= clock.now()) throw new AppError('gone', 'The URL has expired');
  };
}
