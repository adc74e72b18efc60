import { z } from 'zod';

export const idParams = z.object({ id: z.uuid() });

export const emptyResponse = { 200: z.object({}) };
