import { array, boolean, constant, constantFrom, nat, oneof, record, tuple } from 'fast-check';
import { DAY_MS } from '../../../../src/domain/time.js';

const phoneIndex = nat(2);
// A step lasts one second, so the small skews produce equal timestamps on different phones.
const skewMs = constantFrom(0, -1000, 2000, -DAY_MS, DAY_MS);

const weighChoices = (weightsByChoice) =>
  oneof(
    ...Object.entries(weightsByChoice).map(([choice, weight]) => ({
      arbitrary: constant(choice),
      weight,
    })),
  );

// Few distinct targets make two phones write the same record often.
const write = record({
  operation: weighChoices({ create: 2, edit: 5, delete: 2, restore: 1 }),
  collection: weighChoices({ entries: 6, children: 2, milestones: 1, reads: 1 }),
  targetIndex: nat(2),
  monthIndex: nat(3),
});

const fault = record({
  kind: weighChoices({
    none: 4,
    lostRequest: 1,
    lostResponse: 2,
    duplicateRequest: 2,
    writeDuringRequest: 3,
    otherPhoneSyncs: 1,
    termination: 2,
  }),
  // The index of the affected request in the cycle; for a termination, of the storage write.
  index: oneof(constant(0), nat(6)),
  write,
});

const createStep = (type, weight, fields) => ({
  weight,
  arbitrary: record({ type: constant(type), phoneIndex, ...fields }),
});

const step = oneof(
  createStep('write', 10, { write }),
  createStep('sync', 8, { fault }),
  createStep('setConnection', 1, { isOnline: boolean() }),
  createStep('relaunch', 1),
  createStep('setClock', 1, { skewMs }),
  createStep('deliverDuplicates', 1),
);

export const scheduleArbitrary = record({
  skewsMs: tuple(skewMs, skewMs, skewMs),
  steps: array(step, { minLength: 20, maxLength: 80, size: 'max' }),
});
