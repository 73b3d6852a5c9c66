import * as z from 'zod';
import { REPLY_TIMEOUT_MS } from '../../src/domain/chat/limits.js';

const MAX_TOKENS = 500;
const DEFAULT_TIMEOUT_MS = REPLY_TIMEOUT_MS - 5000;

const choiceSchema = z.object({
  finish_reason: z.string().nullish(),
  message: z.object({ content: z.string() }),
});
const completionSchema = z.object({ choices: z.array(choiceSchema).min(1) });
const errorBodySchema = z.object({ error: z.object({ type: z.string().regex(/^\w{1,64}$/) }) });

/** `code` is safe to log. The model server's own error message can quote the question. */
export class ModelError extends Error {
  constructor(code) {
    super(`The model server request failed with code ${code}`);
    this.name = 'ModelError';
    this.code = code;
  }
}

/** A client of POST /chat/completions, as served by llama.cpp, Ollama and vLLM. */
export function createModelClient(config, { timeoutMs = DEFAULT_TIMEOUT_MS } = {}) {
  async function postMessages(messages, signal) {
    const timeoutSignal = AbortSignal.timeout(timeoutMs);
    try {
      const response = await fetch(`${config.LLM_BASE_URL}/chat/completions`, {
        method: 'POST',
        headers: {
          'Content-Type': 'application/json',
          ...(config.LLM_API_KEY && { Authorization: `Bearer ${config.LLM_API_KEY}` }),
        },
        body: JSON.stringify({
          model: config.LLM_MODEL,
          max_tokens: MAX_TOKENS,
          stream: false,
          messages,
        }),
        signal: AbortSignal.any([signal, timeoutSignal]),
      });
      const isJson = response.headers.get('Content-Type')?.includes('json');
      return { status: response.status, body: await (isJson ? response.json() : response.text()) };
    } catch (error) {
      throw new ModelError(timeoutSignal.aborted ? 'timeout' : (error.cause?.code ?? error.name));
    }
  }

  /** Resolves to `{ content, isTruncated }`, or rejects with a ModelError. */
  async function requestCompletion(messages, signal) {
    const { status, body } = await postMessages(messages, signal);
    if (status !== 200) {
      throw new ModelError(errorBodySchema.safeParse(body).data?.error.type ?? `status_${status}`);
    }
    const choice = completionSchema.safeParse(body).data?.choices[0];
    if (!choice) throw new ModelError('invalid_completion');
    return { content: choice.message.content, isTruncated: choice.finish_reason === 'length' };
  }

  return { requestCompletion };
}
