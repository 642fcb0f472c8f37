import { createHash, createHmac, randomBytes } from 'node:crypto';

export function generateToken() {
  return randomBytes(32).toString('base64url');
}

export function hashToken(token) {
  return createHash('sha256').update(token).digest('base64url');
}

// Addresses and codes can be enumerated, so their hashes are keyed with the signing secret.
function hashWithSecret(settings, parts) {
  return createHmac('sha256', settings.signingSecret)
    .update(JSON.stringify(parts))
    .digest('base64url');
}

export function hashEmail(settings, email) {
  return hashWithSecret(settings, ['email', email]);
}

export function hashEmailCode(settings, { email, code }) {
  return hashWithSecret(settings, ['code', email, code]);
}
