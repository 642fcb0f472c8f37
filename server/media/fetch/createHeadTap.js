const HEAD_BYTES = 384 * 1024;

/** A pipeline stage that calls `onHead` with the first bytes as soon as they have passed. */
export function createHeadTap(onHead) {
  return async function* tapHead(chunks) {
    const headChunks = [];
    let byteCount = 0;
    for await (const chunk of chunks) {
      if (byteCount < HEAD_BYTES) {
        headChunks.push(chunk);
        byteCount += chunk.length;
        if (byteCount >= HEAD_BYTES) onHead(Buffer.concat(headChunks));
      }
      yield chunk;
    }
    if (byteCount < HEAD_BYTES) onHead(Buffer.concat(headChunks));
  };
}
