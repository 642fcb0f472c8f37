import path from 'node:path';
import { domainToASCII } from 'node:url';
import ipaddr from 'ipaddr.js';
import { z } from 'zod';

const PROJECT_ROOT = path.resolve(import.meta.dirname, '..');
const MIN_SECRET_LENGTH = 16;
const NAMED_PROXY_RANGES = ['loopback', 'linklocal', 'uniquelocal'];
const S3_VARIABLES = ['S3_ENDPOINT', 'S3_BUCKET', 'S3_ACCESS_KEY_ID', 'S3_SECRET_ACCESS_KEY'];

// Each key, when set, requires the listed variables.
const DEPENDENT_VARIABLES = {
  ...Object.fromEntries(S3_VARIABLES.map((name) => [name, S3_VARIABLES])),
  SMTP_URL: ['MAIL_FROM'],
};

function createListSchema(itemSchema) {
  return z
    .string()
    .transform((text) => text.split(/[\s,]+/).filter(Boolean))
    .pipe(z.array(itemSchema))
    .default([]);
}

function isProxyAddress(text) {
  // A /0 would let every client choose its own address, and Fastify refuses it.
  const isRange = ipaddr.isValidCIDR(text) && !text.endsWith('/0');
  return NAMED_PROXY_RANGES.includes(text) || ipaddr.isValid(text) || isRange;
}

function isHostAndPort(text) {
  return /^([\w.-]+|\[[\da-f:.]+\]):\d+$/.test(text) && URL.canParse(`http://${text}`);
}

const baseUrlSchema = z
  .url({ protocol: /^https?$/, error: 'must be an http or https URL' })
  .regex(/^[^?#@]*$/, 'must have no query, fragment or credentials')
  .transform((url) => url.replace(/\/+$/, ''));

const portSchema = z
  .string()
  .refine((text) => /^\d+$/.test(text) && Number(text) <= 65535, 'must be from 0 to 65535')
  .transform(Number);

const hostNameSchema = z
  .string()
  .regex(/^(\*?\.)?[^/:*@]+$/, 'must list host names, such as videos.example.com')
  .transform((text) => domainToASCII(text.replace(/^\*?\.|\.$/g, '')))
  .refine(Boolean, 'must list valid host names');

// A number is a count of proxy hops; `true` is one hop and `false` is none.
const trustProxySchema = z.union([
  z.string().regex(/^\d+$/, { abort: true }).transform(Number),
  z.stringbool().transform(Number),
  createListSchema(
    z
      .string()
      .refine(
        isProxyAddress,
        'must be a number of proxies, or a list of IP addresses and CIDR ranges',
      ),
  ),
]);

const environmentSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'must be a postgres:// URL'),
  SIGNING_SECRET: z
    .string()
    .min(MIN_SECRET_LENGTH, `must have at least ${MIN_SECRET_LENGTH} characters`),
  // The web pages link to each other from the root.
  PUBLIC_URL: baseUrlSchema.pipe(z.string().regex(/^\w+:\/\/[^/]+$/, 'must have no path')),
  HOST: z.string().default('127.0.0.1'),
  PORT: portSchema.optional(),
  TRUST_PROXY: trustProxySchema.default(0),
  ROLE: z.enum(['all', 'api', 'worker'], 'must be all, api or worker').default('all'),
  STORAGE_DIR: z
    .string()
    .default('.data/storage')
    .transform((directory) => path.resolve(PROJECT_ROOT, directory)),
  S3_ENDPOINT: baseUrlSchema.optional(),
  S3_BUCKET: z
    .string()
    .regex(/^[\w.-]+$/, 'must be a bucket name')
    .optional(),
  S3_REGION: z.string().default('us-east-1'),
  S3_ACCESS_KEY_ID: z.string().optional(),
  S3_SECRET_ACCESS_KEY: z.string().optional(),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp or smtps URL' }).optional(),
  MAIL_FROM: z.string().includes('@', 'must contain an e-mail address').optional(),
  SUPPORT_EMAIL: z.string().includes('@', 'must be an e-mail address').optional(),
  GOOGLE_CLIENT_IDS: createListSchema(z.string()),
  APPLE_CLIENT_IDS: createListSchema(z.string()),
  FETCH_ALLOW: createListSchema(
    z.string().toLowerCase().refine(isHostAndPort, 'must list exact host:port pairs'),
  ),
  DENY_HOSTS: createListSchema(hostNameSchema),
});

function convertToCamelCase(name) {
  return name.toLowerCase().replace(/_(.)/g, (_match, letter) => letter.toUpperCase());
}

/**
 * Validates environment variables and returns them under camelCase keys. A blank variable counts
 * as unset. The error message names variables and never their values, which can be secrets.
 */
export function readSettings(environment) {
  const variables = Object.fromEntries(
    Object.keys(environmentSchema.shape).map((name) => [
      name,
      environment[name]?.trim() || undefined,
    ]),
  );

  const { data, error } = environmentSchema.safeParse(variables);
  if (error) {
    const problems = error.issues.map(
      ({ path: [name], message }) => `${name} ${variables[name] ? message : 'is required'}`,
    );
    throw new Error([...new Set(problems)].join('; '));
  }

  for (const [name, requiredNames] of Object.entries(DEPENDENT_VARIABLES)) {
    const missingName = requiredNames.find((requiredName) => !variables[requiredName]);
    if (variables[name] && missingName) throw new Error(`${missingName} is required with ${name}`);
  }

  return Object.fromEntries(
    Object.entries(data).map(([name, value]) => [convertToCamelCase(name), value]),
  );
}
