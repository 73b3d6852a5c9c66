import { createImportMarker } from '../../domain/import/importMarker.js';
import { findImportQuestion } from '../../domain/import/importQuestions.js';
import { prepareImport } from '../../domain/import/prepareImport.js';
import { readPickedFiles } from './readPickedFiles.js';
import { runInSlices } from './runInSlices.js';

const FAILURE_NOTICE = { text: 'The import didn’t finish. Try again in Settings.' };

/**
 * Drives `importProgress` (0 to 1) and `importState`, which is null or
 * `{ step, childId, rejectedFiles }` plus the step's field in parentheses:
 * reading → question (question) → checking → preview (summary) → writing → done (historyItem).
 * The step is 'rejected' when no file is usable, and 'failed' after an unexpected error.
 */
export function createImportActions({ services, stores, writeImport, set, get }) {
  const { clock, database, documents } = services;
  // Holds the rows and entries, which no component renders. It is null after a cancellation.
  let activeSession = null;

  const getStep = () => get().importState?.step;

  // Throwing stops the remaining work of a cancelled session.
  function assertActive(session) {
    if (session !== activeSession) throw new Error('the import session was cancelled');
  }

  function showStep(session, step, fields) {
    assertActive(session);
    const { childId, rejectedFiles } = session;
    set({ importState: { step, childId, rejectedFiles, ...fields }, importProgress: 0 });
  }

  /** Returns the step's progress callback. */
  function startProgressStep(session, step) {
    showStep(session, step);
    return (importProgress) => {
      assertActive(session);
      set({ importProgress });
    };
  }

  async function runSessionTask(task) {
    const session = activeSession;
    try {
      await task(session);
    } catch {
      if (session !== activeSession) return;
      showStep(session, 'failed');
      if (session.isScreenClosed) stores.noticeStore.getState().showNotice(FAILURE_NOTICE);
    }
  }

  async function showQuestionOrPreview(session) {
    const { childId, tables, answers } = session;
    if (tables.length === 0) return showStep(session, 'rejected');
    const question = findImportQuestion(tables, answers);
    if (question) return showStep(session, 'question', { question });

    const onProgress = startProgressStep(session, 'checking');
    const storedRecords = await database.listRecords('entries', { childId, includeDeleted: true });
    const preparation = prepareImport({
      tables,
      answers,
      childId,
      storedRecords,
      now: clock.now(),
    });
    const { entries, summary } = await runInSlices(preparation, onProgress);
    session.entries = entries;
    session.appNames = summary.appNames;
    return showStep(session, 'preview', { summary });
  }

  // A retry writes the same ids under the same marker, so it remains one import.
  async function writeEntries(session) {
    const onProgress = startProgressStep(session, 'writing');
    const storedEntries = await database.listRecords('entries', { childId: session.childId });
    session.importedAt ??= createImportMarker(storedEntries, clock.now());
    showStep(session, 'done', { historyItem: await writeImport(session, onProgress) });
    activeSession = null;
  }

  return {
    /** Opens the file picker. Closing it changes nothing, and its failure rejects. */
    async pickImportFiles(childId) {
      const files = await documents.pickFiles();
      if (files.length === 0) return;
      activeSession = {
        childId,
        tables: [],
        rejectedFiles: [],
        answers: { dateOrderByTableIndex: {} },
      };
      await runSessionTask(async (session) => {
        Object.assign(session, await readPickedFiles(files, startProgressStep(session, 'reading')));
        await showQuestionOrPreview(session);
      });
    },

    async answerImportQuestion(question, answer) {
      if (question !== get().importState?.question) return;
      const { answers } = activeSession;
      if (question.option === 'dateOrder')
        answers.dateOrderByTableIndex[question.tableIndex] = answer;
      else answers.sourceChildName = answer;
      await runSessionTask(showQuestionOrPreview);
    },

    async confirmImport() {
      if (getStep() === 'preview') await runSessionTask(writeEntries);
    },

    async retryImport() {
      if (getStep() !== 'failed') return;
      await runSessionTask(activeSession.importedAt ? writeEntries : showQuestionOrPreview);
    },

    /** Discards the session. A confirmed import continues to its end. */
    closeImport() {
      if (getStep() === 'writing') {
        activeSession.isScreenClosed = true;
        return;
      }
      activeSession = null;
      set({ importState: null });
    },
  };
}
