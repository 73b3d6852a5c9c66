import { randomUUID } from 'node:crypto';
import { createReply } from '../src/domain/chat/messages.js';
import { DAY_MS } from '../src/domain/time.js';

const TURN_INTERVAL_MS = DAY_MS / 10;
const REPLY_TEXT = 'Short naps are common at this age, and they lengthen over the next months. ';

/** Returns the messages of `turnCount` answered questions, ten a day until `now`. */
export const buildConversation = ({ childId, turnCount, now }) =>
  Array.from({ length: turnCount }).flatMap((_, turnIndex) => {
    const question = {
      id: randomUUID(),
      childId,
      role: 'user',
      text: `Was nap ${turnIndex + 1} too short?`,
      at: new Date(now - (turnCount - turnIndex) * TURN_INTERVAL_MS).toISOString(),
      status: 'sent',
    };
    return [
      question,
      createReply(question, { id: randomUUID(), text: REPLY_TEXT.repeat(3).trim() }),
    ];
  });
