import * as contract from '@stowreel/contract';

const [savedEntrySchema, deletedEntrySchema] = contract.historyEntrySchema.options;
const [savedChangeSchema, deletedChangeSchema] = contract.historyChangeSchema.options;

/** The shapes that the reference lists once and refers to by name. */
export const SHAPES = {
  Error: contract.errorReplySchema,
  Quota: contract.quotaSchema,
  User: contract.userSchema,
  Session: contract.sessionSchema,
  VideoInfo: contract.videoInfoSchema,
  Option: contract.optionSchema,
  PageItem: contract.pageItemSchema,
  Job: contract.jobSchema,
  Entry: savedEntrySchema,
  EntryUpload: savedChangeSchema,
  Deletion: deletedEntrySchema,
};

const NAMES_BY_SCHEMA = new Map([
  ...Object.entries(SHAPES).map(([name, schema]) => [schema, name]),
  [deletedChangeSchema, 'Deletion'],
]);

const FORMATTERS = {
  object: (schema) => `{${Object.entries(schema.shape).map(formatField).join(', ')}}`,
  array: ({ element }) =>
    element.type === 'union' ? `(${formatSchema(element)})[]` : `${formatSchema(element)}[]`,
  union: (schema) => schema.options.map(formatSchema).join(' | '),
  enum: (schema) => schema.options.map((option) => `"${option}"`).join(' | '),
  literal: (schema) => JSON.stringify(schema.value),
  nullable: (schema) => `${formatSchema(schema.unwrap())} | null`,
  optional: (schema) => formatSchema(schema.unwrap()),
  default: (schema) => formatSchema(schema.unwrap()),
  pipe: (schema) => formatSchema(schema.out),
  string: (schema) => (['uuid', 'datetime'].includes(schema.format) ? schema.format : 'string'),
  number: (schema) => (schema.format === 'safeint' ? 'integer' : 'number'),
};

export function formatSchema(schema) {
  return NAMES_BY_SCHEMA.get(schema) ?? FORMATTERS[schema.type]?.(schema) ?? schema.type;
}

export function formatField([name, schema]) {
  const isOptional = schema.safeParse(undefined).success;
  return `${name}${isOptional ? '?' : ''}: ${formatSchema(schema)}`;
}
