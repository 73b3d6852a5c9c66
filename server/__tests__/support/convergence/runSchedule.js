import { getApiErrorCode } from '../../../../src/services/sync/apiErrors.js';
import { createNetworkError, launchSignedInPhone, syncInOrder } from '../phone.js';
import { createWriter } from './writes.js';

const START_TIME_MS = Date.UTC(2026, 3, 20);
const STEP_DURATION_MS = 1000;
const INITIAL_COLLECTIONS = ['children', 'entries', 'entries', 'milestones', 'reads'];

class TerminationError extends Error {}

function ignoreInjectedFailure(error) {
  if (getApiErrorCode(error) !== 'unreachable' && !(error instanceof TerminationError)) throw error;
}

const relaunchPhone = (phone) => phone.relaunch({ isOnline: phone.services.network.isOnline() });

/** Terminates the app at the cycle's storage write number `writeIndex`, then relaunches it. */
async function syncUntilTerminated(phone, writeIndex) {
  const { keyValueStorage } = phone.services;
  const originalMethods = { ...keyValueStorage };
  let writeCount = 0;
  for (const methodName of ['setItem', 'removeItem']) {
    keyValueStorage[methodName] = async (...parameters) => {
      if (writeCount++ >= writeIndex) throw new TerminationError();
      await originalMethods[methodName](...parameters);
    };
  }
  await phone.sync().catch(ignoreInjectedFailure);
  Object.assign(keyValueStorage, originalMethods);
  await relaunchPhone(phone);
}

/** Returns two phones of one caregiver and one of another, in one family. */
async function launchFamily(api, clocks) {
  const [firstPhone, partnerPhone] = await Promise.all([
    launchSignedInPhone(api, { clock: clocks[0] }),
    launchSignedInPhone(api, { clock: clocks[2] }),
  ]);
  const secondPhone = await launchSignedInPhone(api, { clock: clocks[1], email: firstPhone.email });
  await partnerPhone.joinFamily(firstPhone);
  return [firstPhone, secondPhone, partnerPhone];
}

/** Runs the steps, then reconnects every phone and lets each sync twice. */
export async function runSchedule(api, schedule) {
  const skewsMs = [...schedule.skewsMs];
  let timeMs = START_TIME_MS;
  const clocks = skewsMs.map((_, index) => ({ now: () => new Date(timeMs + skewsMs[index]) }));
  const phones = await launchFamily(api, clocks);
  const { confirmedWrites, performWrite } = createWriter();
  const delayedDuplicates = [];

  async function deliverDuplicates() {
    for (const sendRequest of delayedDuplicates.splice(0)) await sendRequest();
  }

  async function sendFaultyRequest({ phoneIndex, fault }, sendRequest) {
    if (fault.kind === 'lostRequest') throw createNetworkError();
    const response = await sendRequest();
    if (fault.kind === 'lostResponse') throw createNetworkError();
    if (fault.kind === 'duplicateRequest') delayedDuplicates.push(sendRequest);
    if (fault.kind === 'writeDuringRequest') await performWrite(phones[phoneIndex], fault.write);
    if (fault.kind === 'otherPhoneSyncs') {
      const otherPhone = phones[(phoneIndex + 1) % phones.length];
      await performWrite(otherPhone, fault.write);
      await otherPhone.sync().catch(ignoreInjectedFailure);
    }
    return response;
  }

  function syncWithFault(phone, step) {
    if (step.fault.kind === 'termination') return syncUntilTerminated(phone, step.fault.index);
    let requestCount = 0;
    const handleRequest = (config, sendRequest) =>
      requestCount++ === step.fault.index ? sendFaultyRequest(step, sendRequest) : sendRequest();
    return phone.interceptRequests(handleRequest, phone.sync).catch(ignoreInjectedFailure);
  }

  const stepHandlers = {
    write: (phone, { write }) => performWrite(phone, write),
    sync: syncWithFault,
    setConnection: (phone, { isOnline }) => phone.services.network.setOnline(isOnline),
    relaunch: relaunchPhone,
    setClock: (phone, { phoneIndex, skewMs }) => (skewsMs[phoneIndex] = skewMs),
    deliverDuplicates,
  };

  try {
    for (const collection of INITIAL_COLLECTIONS) {
      await performWrite(phones[0], {
        operation: 'create',
        collection,
        targetIndex: 0,
        monthIndex: 0,
      });
    }
    await syncInOrder(...phones);

    for (const step of schedule.steps) {
      timeMs += STEP_DURATION_MS;
      await stepHandlers[step.type](phones[step.phoneIndex], step);
    }

    for (const phone of phones) phone.services.network.setOnline(true);
    await syncInOrder(...phones);
    await deliverDuplicates();
    await syncInOrder(...phones);
    // The result is read from storage, not from a cache.
    for (const phone of phones) await phone.relaunch();
  } finally {
    for (const phone of phones) phone.terminate();
  }
  return { phones, confirmedWrites };
}
