import { open } from 'node:fs/promises';

/** Reads `length` bytes at `offset`, or fewer if the file ends first. */
export async function readFileRange(filePath, offset, length) {
  const file = await open(filePath);
  try {
    const { buffer, bytesRead } = await file.read(Buffer.allocUnsafe(length), 0, length, offset);
    return buffer.subarray(0, bytesRead);
  } finally {
    await file.close();
  }
}
