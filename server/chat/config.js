import * as z from 'zod';

export const chatConfigSchema = z.object({
  LLM_BASE_URL: z
    .url({ protocol: /^https?$/, error: 'must be an http:// or https:// URL' })
    .transform((url) => url.replace(/\/+$/, ''))
    .optional(),
  // llama.cpp answers with its loaded model, whatever the name.
  LLM_MODEL: z.string().default('assistant'),
  LLM_API_KEY: z.string().optional(),
});
