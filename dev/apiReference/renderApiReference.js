import * as contract from '@stowreel/contract';
import { DEFAULT_LIMITS } from '../../server/limits.js';
import { collectRoutes } from './collectRoutes.js';
import { formatField, formatSchema, SHAPES } from './formatSchema.js';

export const API_REFERENCE_URL = new URL('../../docs/api.md', import.meta.url);

const formatCode = (text) => `\`${text}\``;
const formatCodeList = (texts) => texts.map(formatCode).join(', ');

const INTRODUCTION = `# HTTP API

Generated from the routes' zod schemas by \`npm run docs:api\`. Change a route, not this page.

Bodies are JSON, and times are UTC in ISO form. A route marked "bearer" needs \`Authorization: Bearer <token>\` with the \`token\` of a [Session](#session). After a 401, call \`/auth/refresh\` once and repeat the request.

A refusal has the shape [Error](#error). Branch on \`code\`, because codes share statuses. \`reason\` refines some codes, and [contract/errors.js](../contract/errors.js) lists both. Any route can also give:

| Status and code | Cause |
|---|---|
| \`400 bad_request\` | The request does not match its schema |
| \`401 unauthorized\` | The bearer token is missing, unknown or expired |
| \`413 too_large\` | A body over ${DEFAULT_LIMITS.requestBodyBytes / 1024} KiB. History takes ${contract.MAX_HISTORY_BATCH_BYTES / 1024 ** 2} MiB and ${contract.MAX_HISTORY_BATCH_ENTRIES} entries a request, ${contract.MAX_HISTORY_ENTRIES.toLocaleString('en')} entries an account and ${contract.MAX_HISTORY_THUMBNAIL_BYTES / 1024} KiB a picture |
| \`429 rate_limited\` | A limit in [operating.md](operating.md) or [accounts.md](accounts.md). \`Retry-After\` gives the wait |
| \`503 server_error\` | The database or storage is unavailable, or the server is overloaded |

The server also has three web pages: \`/support\`, \`/privacy\` and \`/account/delete\`.`;

function renderRoute({ method, url, onRequest, schema }) {
  const needsBearer = [onRequest].flat().some((hook) => hook?.name === 'authenticate');
  const schemasByLabel = [
    ['Query', schema.querystring],
    ['Body', schema.body],
    ...Object.entries(schema.response ?? {}).map(([status, reply]) => [`Reply ${status}`, reply]),
  ];
  const details = schemasByLabel
    .filter(([, partSchema]) => partSchema)
    .map(([label, partSchema]) => `- ${label}: ${formatCode(formatSchema(partSchema))}`);
  if (schema.refusals) details.push(`- Refusals: ${formatCodeList(schema.refusals)}`);
  const signature = formatCode(`${[method].flat().join(', ')} ${url}`);
  const heading = `### ${signature}${needsBearer ? ' (bearer)' : ''}`;
  return [heading, schema.summary, ...details].join('\n');
}

function renderShape([name, schema]) {
  const lines = Object.entries(schema.shape).map(([fieldName, fieldSchema]) => {
    const comment = fieldSchema.description ? `  // ${fieldSchema.description}` : '';
    return formatField([fieldName, fieldSchema]) + comment;
  });
  return [`### ${name}`, '```', ...lines, '```'].join('\n');
}

export async function renderApiReference() {
  const sections = [
    INTRODUCTION,
    '## Routes',
    ...(await collectRoutes()).map(renderRoute),
    '## Shapes',
    ...Object.entries(SHAPES).map(renderShape),
  ];
  return `${sections.join('\n\n')}\n`;
}
