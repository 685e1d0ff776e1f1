import { sql } from 'kysely';
import { z } from 'zod';
import type { Services } from '../services';
import { access, type Api } from './api';

export function healthRoutes(api: Api, { db }: Services): void {
  api.get(
    '/health',
    {
      config: access('anyone'),
      schema: { summary: '200 while readings can be stored', response: { 200: z.object({ status: z.literal('ok') }) } },
    },
    async () => {
      await sql`select 1`.execute(db.read);
      return { status: 'ok' as const };
    },
  );
}
