import { once } from 'node:events';
import fs from 'node:fs/promises';
import net from 'node:net';
import path from 'node:path';
import which from 'which';
import { waitUntil } from '../../../support/waitUntil.js';

/**
 * Returns `variables` with a PATH on which ffmpeg never finishes writing an MP4, so that a test
 * can act during a merge. The blocked process holds a connection to this one until it exits.
 */
export async function createBlockingFfmpeg(parentDirectory) {
  let connection;
  const server = net.createServer((socket) => {
    connection = socket.resume();
    server.close();
  });
  await once(server.listen(0, '127.0.0.1').unref(), 'listening');

  const blockingProgram = `net.connect(${server.address().port}, '127.0.0.1')`;
  const script = `#!/bin/sh
case "$*" in *faststart*) exec "${process.execPath}" -e "${blockingProgram}";; esac
exec "${await which('ffmpeg')}" "$@"
`;
  const directory = await fs.mkdtemp(path.join(parentDirectory, 'bin-'));
  await fs.writeFile(path.join(directory, 'ffmpeg'), script, { mode: 0o755 });

  return {
    variables: { PATH: directory + path.delimiter + process.env.PATH },
    waitForStart: () => waitUntil(() => connection),
    waitForExit: () => waitUntil(() => connection.closed),
  };
}
