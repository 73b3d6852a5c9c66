import * as z from 'zod';

// The stored and synced shape of each record. The phone and the server share these schemas.
// Rules that depend on the present (future times, a birth date within 6 years) are form rules.

export const ENTRY_TYPES = [
  'breast',
  'bottle',
  'sleep',
  'diaper',
  'solids',
  'pumping',
  'temperature',
];
export const NEEDS = ['hungry', 'tired', 'discomfort', 'comfort'];
export const CRY_LABELS = [...NEEDS, 'unsure'];

export const MAX_NAME_LENGTH = 40;
export const MAX_TITLE_LENGTH = 60;
export const MAX_FOOD_LENGTH = 200;
export const MAX_MILESTONE_NOTE_LENGTH = 500;
export const MAX_ENTRY_NOTE_LENGTH = 1000;
export const MAX_SLEEP_HOURS = 14;
export const AMOUNT_RANGE_ML = { min: 1, max: 500 };
export const TEMPERATURE_RANGE_C = { min: 34, max: 43 };

const MAX_SLEEP_MS = MAX_SLEEP_HOURS * 60 * 60 * 1000;

export const idSchema = z.guid();
const instantSchema = z.iso.datetime();
const calendarDateSchema = z.iso.date();
const photoUriSchema = z.string().max(500).nullish();
const scoreSchema = z.number().min(0).max(1);

const getDurationMs = ({ startAt, endAt }) => (endAt ? Date.parse(endAt) - Date.parse(startAt) : 0);

const childSchema = z.object({
  id: idSchema,
  name: z.string().trim().min(1).max(MAX_NAME_LENGTH),
  birthDate: calendarDateSchema,
  sex: z.enum(['female', 'male', 'unspecified']),
  photoUri: photoUriSchema,
  archived: z.boolean(),
  createdAt: instantSchema,
  updatedAt: instantSchema,
});

export const entrySchema = z
  .object({
    id: idSchema,
    childId: idSchema,
    type: z.enum(ENTRY_TYPES),
    startAt: instantSchema,
    endAt: instantSchema.nullish(),
    side: z.enum(['left', 'right', 'both']).nullish(),
    amountMl: z.number().min(AMOUNT_RANGE_ML.min).max(AMOUNT_RANGE_ML.max).nullish(),
    milkKind: z.enum(['breastmilk', 'formula']).nullish(),
    diaperKind: z.enum(['wet', 'dirty', 'mixed']).nullish(),
    food: z.string().max(MAX_FOOD_LENGTH).nullish(),
    tempC: z.number().min(TEMPERATURE_RANGE_C.min).max(TEMPERATURE_RANGE_C.max).nullish(),
    note: z.string().max(MAX_ENTRY_NOTE_LENGTH).nullish(),
    createdAt: instantSchema,
    updatedAt: instantSchema,
  })
  .refine((entry) => getDurationMs(entry) >= 0, {
    path: ['endAt'],
    message: 'endAt must not be earlier than startAt',
    params: { code: 'endBeforeStart' },
  })
  .refine((entry) => entry.type !== 'sleep' || getDurationMs(entry) <= MAX_SLEEP_MS, {
    path: ['endAt'],
    message: `a sleep must not exceed ${MAX_SLEEP_HOURS} hours`,
    params: { code: 'sleepTooLong' },
  });

export const readSchema = z.object({
  id: idSchema,
  childId: idSchema,
  at: instantSchema,
  durationSec: z.number().min(0),
  scores: z.object(Object.fromEntries(CRY_LABELS.map((label) => [label, scoreSchema]))),
  topLabel: z.enum(CRY_LABELS),
  reason: z.string().max(1000),
  tips: z.array(z.string().max(300)).max(10),
  feedback: z.enum(['none', 'matched', 'mismatched']),
  actualLabel: z.enum(CRY_LABELS).nullish(),
  contextSnapshot: z.object({
    minsSinceFeed: z.number().nullish(),
    minsAwake: z.number().nullish(),
    minsSinceDiaper: z.number().nullish(),
  }),
  updatedAt: instantSchema,
});

export const milestoneSchema = z.object({
  id: idSchema,
  childId: idSchema,
  kind: z.string().min(1).max(MAX_TITLE_LENGTH),
  title: z.string().trim().min(1).max(MAX_TITLE_LENGTH),
  date: calendarDateSchema,
  note: z.string().max(MAX_MILESTONE_NOTE_LENGTH).nullish(),
  photoUri: photoUriSchema,
  isBirth: z.boolean(),
  updatedAt: instantSchema,
});

export const tombstoneSchema = z.object({
  id: idSchema,
  childId: idSchema.optional(),
  updatedAt: instantSchema,
  deletedAt: instantSchema,
});

/** The synced collections in upload order: a child precedes the records that refer to it. */
export const RECORD_SCHEMAS = {
  children: childSchema,
  entries: entrySchema,
  milestones: milestoneSchema,
  reads: readSchema,
};
export const SYNCED_COLLECTIONS = Object.keys(RECORD_SCHEMAS);
