import * as z from 'zod';

export const chatConfigSchema = z.object({
  LLM_BASE_URL: z.url().optional(),
  LLM_MODEL: z.string().optional(),
  LLM_API_KEY: z.string().optional(),
});
