import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { AccessibilityInfo, Keyboard } from 'react-native';
import { hasProAccess } from '../../domain/subscription.js';
import { useAppStore } from '../../hooks/useAppStore.js';
import { useServices } from '../../hooks/useServices.js';

// Long enough to see the daily-limit message before the Paywall covers it.
const PAYWALL_DELAY_MS = 1500;

/** Speaks a reply that arrives while the conversation is open, but none of the history. */
function useReplyAnnouncement(messages) {
  const previousCountRef = useRef(messages?.length);

  useEffect(() => {
    const newMessage = messages?.length > previousCountRef.current && messages.at(-1);
    if (newMessage?.role === 'assistant')
      AccessibilityInfo.announceForAccessibility(newMessage.text);
    previousCountRef.current = messages?.length;
  }, [messages]);
}

/** Loads one child's conversation. `messages` is undefined until then. */
export function useConversation(childId) {
  const navigation = useNavigation();
  const messages = useAppStore('chatStore', (state) => state.messagesByChildId[childId]);
  const loadMessages = useAppStore('chatStore', (state) => state.loadMessages);
  const sendQuestion = useAppStore('chatStore', (state) => state.sendQuestion);
  const retryQuestion = useAppStore('chatStore', (state) => state.retryQuestion);
  const { clock } = useServices();
  const settings = useAppStore('settingsStore', (state) => state.settings);
  const [hasLoadFailed, setHasLoadFailed] = useState(false);
  const paywallTimeoutRef = useRef(null);

  useReplyAnnouncement(messages);
  useEffect(() => {
    if (!hasLoadFailed) loadMessages(childId).catch(() => setHasLoadFailed(true));
  }, [childId, hasLoadFailed, loadMessages]);

  function openPaywall() {
    if (navigation.isFocused()) navigation.navigate('Paywall', { reason: 'questions' });
  }

  async function awaitDelivery(delivery) {
    // The keyboard or the Paywall would hide the reply, which can be an emergency one.
    Keyboard.dismiss();
    clearTimeout(paywallTimeoutRef.current);
    if ((await delivery) === 'dailyLimit' && !hasProAccess(settings, clock.now())) {
      paywallTimeoutRef.current = setTimeout(openPaywall, PAYWALL_DELAY_MS);
    }
  }

  return {
    messages,
    hasLoadFailed,
    reload: () => setHasLoadFailed(false),
    sendQuestion: (text) => awaitDelivery(sendQuestion({ childId, text })),
    retryQuestion: (question) => awaitDelivery(retryQuestion(question)),
  };
}
