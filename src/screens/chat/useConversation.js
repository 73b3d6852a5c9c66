import { useEffect, useRef, useState } from 'react';
import { AccessibilityInfo, Keyboard } from 'react-native';
import { useAppStore } from '../../hooks/useAppStore.js';
import { useDelayedPaywall } from './useDelayedPaywall.js';

/** Speaks a reply that arrives while the conversation is open, but none of the history. */
function useReplyAnnouncement(messages) {
  const previousCountRef = useRef(messages?.length);

  useEffect(() => {
    const newMessage = messages?.length > previousCountRef.current && messages.at(-1);
    if (newMessage?.role === 'assistant') {
      AccessibilityInfo.announceForAccessibility(newMessage.text);
    }
    previousCountRef.current = messages?.length;
  }, [messages]);
}

/** Loads one child's conversation. `messages` is undefined until then. */
export function useConversation(childId) {
  const messages = useAppStore('chatStore', (state) => state.messagesByChildId[childId]);
  const loadMessages = useAppStore('chatStore', (state) => state.loadMessages);
  const sendQuestion = useAppStore('chatStore', (state) => state.sendQuestion);
  const retryQuestion = useAppStore('chatStore', (state) => state.retryQuestion);
  const { schedulePaywall, cancelPaywall } = useDelayedPaywall();
  const [hasLoadFailed, setHasLoadFailed] = useState(false);

  useReplyAnnouncement(messages);
  useEffect(() => {
    if (!hasLoadFailed) loadMessages(childId).catch(() => setHasLoadFailed(true));
  }, [childId, hasLoadFailed, loadMessages]);

  async function awaitDelivery(delivery) {
    // The keyboard or the Paywall would hide the reply, which can be an emergency one.
    Keyboard.dismiss();
    cancelPaywall();
    if ((await delivery) === 'dailyLimit') schedulePaywall();
  }

  return {
    messages,
    hasLoadFailed,
    reload: () => setHasLoadFailed(false),
    sendQuestion: (text) => awaitDelivery(sendQuestion({ childId, text })),
    retryQuestion: (question) => awaitDelivery(retryQuestion(question)),
  };
}
