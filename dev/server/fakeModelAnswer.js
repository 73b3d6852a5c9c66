import { parseLogSummary } from '../../src/domain/chat/logSummary.js';

const FAKE_NOTICE = '(A stand-in wrote this, not a language model.)';
const NO_GUIDANCE_ANSWER =
  'I have no guidance on that. Try asking about feeding, sleep, fussiness or diapers.';

const QUESTION_PATTERNS_BY_ROW_LABEL = {
  Sleep: /sleep|nap|wak|night|tired|fuss/i,
  Feeds: /feed|eat|milk|formula|bottle|hung/i,
  Diapers: /diaper|napp(y|ies)|poo|wet/i,
};

const readTag = (prompt, tagName) =>
  prompt.match(new RegExp(`<${tagName}>\n(.*)\n</${tagName}>`, 's'))?.[1] ?? '';

function quoteLog(summary, question) {
  const lastDay = parseLogSummary(summary).find(({ title }) => title === 'Last 24 hours');
  const row = lastDay?.rows.find(({ label }) =>
    QUESTION_PATTERNS_BY_ROW_LABEL[label]?.test(question),
  );
  return row && `${row.label} in the last 24 hours: ${row.value}.`;
}

function quoteGuidance(guidance) {
  const passage = guidance.match(/^.*? \((?<publisher>.*?)\): (?<text>.*)/)?.groups;
  return passage ? `${passage.text} Source: ${passage.publisher}.` : NO_GUIDANCE_ANSWER;
}

/** Quotes the relevant row of the prompt's log summary and its first passage. */
export function composeFakeAnswer(messages) {
  const systemPrompt = messages[0].content;
  const paragraphs = [
    quoteLog(readTag(systemPrompt, 'log'), messages.at(-1).content),
    quoteGuidance(readTag(systemPrompt, 'guidance')),
    FAKE_NOTICE,
  ];
  return paragraphs.filter(Boolean).join('\n\n');
}
