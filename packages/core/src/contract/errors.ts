import { z } from 'zod';

/** The body of every 4xx and 5xx reply. `message` may be shown to the user. */
export const errorResponseSchema = z.object({ error: z.string(), message: z.string() });
