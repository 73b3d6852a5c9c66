import { createStore } from 'zustand/vanilla';
import { getAgeDays } from '../domain/age.js';
import { buildLogSummary, SUMMARY_PERIOD_MS } from '../domain/chat/logSummary.js';
import {
  createReply,
  failInterruptedMessages,
  getNextQuestionTime,
  isSending,
  mergeMessages,
} from '../domain/chat/messages.js';
import { triageQuestion } from '../domain/chatSafety.js';
import { requestReply } from '../services/chatClient.js';
import { selectRecentEntries } from './entryStore.js';

export function createChatStore({ services: { api, clock, createId, database }, stores }) {
  return createStore((set, get) => {
    const findChild = (childId) =>
      stores.childStore.getState().children.find(({ id }) => id === childId);
    const getMessages = (childId) => get().messagesByChildId[childId] ?? [];
    const getNextTime = (childId) => getNextQuestionTime(getMessages(childId), clock.now());

    function setMessages(childId, messages) {
      set({ messagesByChildId: { ...get().messagesByChildId, [childId]: messages } });
    }

    /** Shows the messages before the write, so that full storage never hides an emergency reply. */
    async function saveMessages(childId, messages) {
      if (!findChild(childId)) return;
      setMessages(childId, mergeMessages(getMessages(childId), messages));
      try {
        await database.saveRecords('messages', messages);
      } catch {
        stores.noticeStore
          .getState()
          .showNotice({ text: 'Couldn’t save this chat. Is your phone’s storage full?' });
      }
    }

    function saveAnsweredQuestion(question, replyText) {
      const reply = createReply(question, { id: createId(), text: replyText });
      return saveMessages(question.childId, [{ ...question, status: 'sent' }, reply]);
    }

    async function postQuestion(question) {
      const request = { question, summary: await get().buildSummary(question.childId) };
      const result = await requestReply(api, request);
      // The server may not know of a purchase or a renewal yet.
      const isLimitLifted =
        result.failure === 'dailyLimit' &&
        (await stores.subscriptionStore.getState().sendReceipt());
      return isLimitLifted ? requestReply(api, request) : result;
    }

    async function deliverQuestion(question) {
      const pendingQuestions = getMessages(question.childId).filter(isSending);
      if (pendingQuestions.some(({ text }) => text === question.text)) return undefined;

      await saveMessages(question.childId, [{ ...question, status: 'sending' }]);
      const { replyText, failure } = await postQuestion(question).catch(() => ({
        failure: 'interrupted',
      }));
      set({ isServerReachable: failure !== 'unreachable' });
      if (failure) {
        await saveMessages(question.childId, [{ ...question, status: 'failed', failure }]);
      } else {
        await saveAnsweredQuestion(question, replyText);
      }
      return failure;
    }

    function removeDeletedConversations() {
      const keepExistingChildren = (valuesByChildId) =>
        Object.fromEntries(
          Object.entries(valuesByChildId).filter(([childId]) => findChild(childId)),
        );
      set({
        messagesByChildId: keepExistingChildren(get().messagesByChildId),
        draftsByChildId: keepExistingChildren(get().draftsByChildId),
      });
    }

    function retryAfterPurchase({ settings }, previousState) {
      if (!settings.isPro || previousState.settings.isPro) return;
      for (const messages of Object.values(get().messagesByChildId)) {
        if (messages.at(-1)?.failure === 'dailyLimit') get().retryQuestion(messages.at(-1));
      }
    }

    return {
      /** A child's key is absent until `loadMessages` has resolved. */
      messagesByChildId: {},
      draftsByChildId: {},
      isServerReachable: true,

      start() {
        const unsubscribeFunctions = [
          stores.childStore.subscribe(removeDeletedConversations),
          stores.settingsStore.subscribe(retryAfterPurchase),
        ];
        return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
      },

      async loadMessages(childId) {
        const storedMessages = await database.listRecords('messages', { childId });
        setMessages(
          childId,
          get().messagesByChildId[childId] ?? failInterruptedMessages(storedMessages),
        );
      },

      setDraft: (childId, draft) =>
        set({ draftsByChildId: { ...get().draftsByChildId, [childId]: draft } }),

      /** Resolves to the text that accompanies a question sent now. */
      async buildSummary(childId) {
        const now = clock.now();
        const from = new Date(now - SUMMARY_PERIOD_MS);
        const { unitVolume, unitTemp } = stores.settingsStore.getState().settings;
        const { decimalSeparator, uses24HourClock } = stores.localeStore.getState();
        return buildLogSummary({
          child: findChild(childId),
          entries: selectRecentEntries(childId)(stores.entryStore.getState()),
          cryReads: await database.listRecords('reads', { childId, from }),
          preferences: { unitVolume, unitTemp, decimalSeparator, uses24HourClock },
          now,
        });
      },

      /** Resolves to the `failure` of requestReply, if there is one. */
      async sendQuestion({ childId, text }) {
        const question = { id: createId(), childId, role: 'user', text, at: getNextTime(childId) };
        const ageDays = getAgeDays(findChild(childId).birthDate, clock.now());
        const { fixedReply } = triageQuestion({ text, ageDays });
        if (!fixedReply) return deliverQuestion(question);

        await saveAnsweredQuestion(question, fixedReply);
        // The server needs this turn only as context for a follow-up, so its outcome is ignored.
        postQuestion(question).catch(() => {});
        return undefined;
      },

      /** Moves the failed question to the end of the conversation and sends it again. */
      retryQuestion: ({ failure, ...question }) =>
        deliverQuestion({ ...question, at: getNextTime(question.childId) }),

      async reportReply(reply) {
        await api.post('/chat/reports', { text: reply.text });
        await saveMessages(reply.childId, [{ ...reply, isReported: true }]);
      },

      checkServer: () =>
        api.get('/health').then(
          () => set({ isServerReachable: true }),
          () => {},
        ),
    };
  });
}
