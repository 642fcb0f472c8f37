import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { test } from 'node:test';
import { inspect } from 'node:util';
import { execa } from 'execa';
import { runTool } from '../../../../server/media/tools/runTool.js';
import { waitUntil } from '../../../support/waitUntil.js';
import { listProcesses } from '../support/listProcesses.js';

const RUN_TOOL_URL = new URL('../../../../server/media/tools/runTool.js', import.meta.url);
const IDLE_SCRIPT = 'setTimeout(() => {}, 120000)';

function waitForProcessCount(marker, count) {
  const description = `${count} processes with the marker`;
  return waitUntil(async () => (await listProcesses(marker)).length === count, { description });
}

test('a tool inherits no secret or proxy variable', async () => {
  Object.assign(process.env, { SIGNING_SECRET: 'secret', no_proxy: '*' });
  const { stdout } = await runTool(process.execPath, ['-p', 'Object.keys(process.env).join()']);
  assert.doesNotMatch(stdout.toString(), /SIGNING_SECRET|no_proxy/);
});

test('a logged failure contains neither the arguments nor stderr', async () => {
  const script = 'console.error("private-title"); process.exit(1)';
  const error = await runTool(process.execPath, ['-e', script]).catch((failure) => failure);
  assert.match(error.stderr, /private-title/);
  assert.doesNotMatch(inspect(error) + JSON.stringify(error), /private-title/);
});

test("an abort also kills a tool's own children", async () => {
  const marker = randomUUID();
  const script = `child_process.spawn(process.execPath, ['-e', '${IDLE_SCRIPT}', '${marker}'])`;
  const controller = new AbortController();
  const options = { hasChildren: true, signal: controller.signal };
  const run = runTool(process.execPath, ['-e', script], options);
  await waitForProcessCount(marker, 2);

  controller.abort();

  await assert.rejects(run, { name: 'AbortError' });
  await waitForProcessCount(marker, 0);
});

test('a tool does not outlive a server that is killed with SIGKILL', async () => {
  const marker = randomUUID();
  const input = `
    import { runTool } from '${RUN_TOOL_URL}';
    const onSpawn = () => console.log('started');
    await runTool(process.execPath, ['-e', '${IDLE_SCRIPT}', '${marker}'], { onSpawn });`;
  const server = execa(process.execPath, ['--input-type=module'], { input, reject: false });
  await once(server.stdout, 'data');
  await waitForProcessCount(marker, 1);

  server.kill('SIGKILL');

  await waitForProcessCount(marker, 0);
});
