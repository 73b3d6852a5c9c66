import { FIXED_REPLIES } from '../../src/domain/chat/fixedReplies.js';
import { MAX_REPLY_LENGTH } from '../../src/domain/chat/limits.js';
import { containsMedicineDose } from '../../src/domain/chat/medicineDose.js';
import { ModelError } from './modelClient.js';
import { sanitizeText } from './sanitizeText.js';

const REASONING_BLOCK = /<think>.*?(<\/think>|$)/gs;
const MARKDOWN_EMPHASIS_OR_HEADING = /\*\*|^#+ /gm;
const COMPLETE_SENTENCES = /^.*\D[.!?](?=\s|$)/s;

async function requestCompletionThatFits(modelClient, prompt, signal) {
  try {
    return await modelClient.requestCompletion(prompt.messages, signal);
  } catch (error) {
    if (error.code !== 'exceed_context_size_error') throw error;
    return modelClient.requestCompletion(prompt.shortMessages, signal);
  }
}

function removeUnfinishedSentence(text) {
  const clippedText = sanitizeText(text.slice(0, MAX_REPLY_LENGTH - 1));
  return clippedText.match(COMPLETE_SENTENCES)?.[0] ?? `${clippedText}…`;
}

/** Resolves to the plain text to show the parent, or rejects with a ModelError. */
export async function generateReply(modelClient, prompt, signal) {
  const { content, isTruncated } = await requestCompletionThatFits(modelClient, prompt, signal);
  const text = sanitizeText(
    content.replace(REASONING_BLOCK, '').replace(MARKDOWN_EMPHASIS_OR_HEADING, ''),
  );
  if (!text) throw new ModelError('empty_content');

  const isIncomplete = isTruncated || text.length > MAX_REPLY_LENGTH;
  const reply = isIncomplete ? removeUnfinishedSentence(text) : text;
  return containsMedicineDose(reply) ? FIXED_REPLIES.dosing : reply;
}
