import { AppError } from '@stowreel/contract';

export function createRefusal(status, code, details) {
  return new AppError(code, `Refused with ${code}`, { status, ...details });
}

export function createJsonReply(body, status = 200) {
  return { status, headers: { 'content-type': 'application/json' }, body };
}

export function createEmptyReply(status = 204) {
  return { status, headers: {}, body: undefined };
}

export function createJpegReply(bytes) {
  return { status: 200, headers: { 'content-type': 'image/jpeg' }, body: bytes };
}

export function createErrorReply({ status, code, message, reason, quota }) {
  return createJsonReply({ error: { code, message, reason }, quota }, status);
}

export function parseBody(schema, body) {
  const result = schema.safeParse(body);
  if (!result.success) throw createRefusal(400, 'bad_request');
  return result.data;
}
