import { pipeline } from 'node:stream';
import { createBrotliDecompress, createUnzip } from 'node:zlib';

// Object stores send whatever was uploaded compressed in that form, despite Accept-Encoding.
const DECODER_FACTORIES = new Map([
  ['gzip', createUnzip],
  ['deflate', createUnzip],
  ['br', createBrotliDecompress],
]);

export function isCompressed({ headers }) {
  return DECODER_FACTORIES.has(headers['content-encoding']);
}

/** Returns a compressed `response` with a decoded body, whose length is unknown. */
export function decompressResponse(response) {
  const { 'content-encoding': encoding, 'content-length': length, ...headers } = response.headers;
  // An error destroys `body`, which reports it to its reader.
  const body = pipeline(response.body, DECODER_FACTORIES.get(encoding)(), () => {});
  // The method of undici's bodies that `discardBody` calls.
  body.dump = async () => body.destroy();
  return { ...response, headers, body };
}
