// server/main.js with overrides, which arrive as JSON in the first argument.
import { runProcess } from '../../../server/runProcess.js';
import { readSettings } from '../../../server/settings.js';
import { createObjectStore } from '../../../server/storage/createObjectStore.js';

const { limits, freezeAt } = JSON.parse(process.argv[2]);
const objectStore = createObjectStore(readSettings(process.env));

function freezeIfRequested(stage) {
  if (stage !== freezeAt) return;
  console.log(JSON.stringify({ msg: 'process frozen' }));
  process.kill(process.pid, 'SIGSTOP');
}

async function putFile(upload) {
  freezeIfRequested('beforeUpload');
  await objectStore.putFile(upload);
  freezeIfRequested('afterUpload');
}

await runProcess({ limits, objectStore: { ...objectStore, putFile } });
