import { sql } from 'kysely';
import { z } from 'zod';
import { checkStorage } from '../storage/checkStorage.js';

const response = { 200: z.object({ status: z.literal('ok') }) };

export function registerHealthRoutes(app, context) {
  app.get(
    '/healthz',
    { schema: { summary: 'Check that the process is running.', response } },
    () => ({
      status: 'ok',
    }),
  );

  app.get(
    '/readyz',
    {
      schema: {
        summary: 'Check that the database and the storage are usable.',
        refusals: ['503 server_error'],
        response,
      },
    },
    async () => {
      await Promise.all([sql`select 1`.execute(context.database), checkStorage(context, 0)]);
      return { status: 'ok' };
    },
  );
}
