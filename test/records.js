import { randomUUID } from 'node:crypto';

// Builders of valid records. A test passes only the fields that it is about.

export const CHILD_ID = '11111111-1111-4111-8111-111111111111';
const CREATED_AT = '2026-01-01T00:00:00.000Z';

const ENTRY_DEFAULTS = {
  breast: { side: 'left' },
  bottle: { amountMl: 120, milkKind: 'breastmilk' },
  sleep: {},
  diaper: { diaperKind: 'wet' },
  solids: { food: 'Banana' },
  pumping: { amountMl: 90, side: 'both' },
  temperature: { tempC: 36.8 },
};

export const buildChild = (fields = {}) => ({
  id: CHILD_ID,
  name: 'Mia',
  birthDate: '2025-11-07',
  sex: 'female',
  archived: false,
  createdAt: CREATED_AT,
  updatedAt: CREATED_AT,
  ...fields,
});

/** `startAt` and `endAt` take any Date input; a string without an offset is local time. */
export const buildEntry = ({ type = 'diaper', startAt = CREATED_AT, endAt, ...fields } = {}) => ({
  id: randomUUID(),
  childId: CHILD_ID,
  type,
  startAt: new Date(startAt).toISOString(),
  ...(endAt && { endAt: new Date(endAt).toISOString() }),
  ...ENTRY_DEFAULTS[type],
  createdAt: CREATED_AT,
  updatedAt: CREATED_AT,
  ...fields,
});
