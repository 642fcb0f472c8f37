import { writeFile } from 'node:fs/promises';
import { API_REFERENCE_URL, renderApiReference } from './renderApiReference.js';

await writeFile(API_REFERENCE_URL, await renderApiReference());
