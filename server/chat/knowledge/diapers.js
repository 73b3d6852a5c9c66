import { SOURCES } from './sources.js';

export const DIAPER_PASSAGES = [
  {
    title: 'Wet diapers',
    keywords: 'wet, pee, diaper',
    text: 'A few days after birth, babies settle at around 6 wet diapers a day. They should feel heavy, and the pee should be clear or pale yellow.',
    source: SOURCES.formulaQuestions,
  },
  {
    title: 'Poop',
    keywords: 'poop, dirty, meconium, constipat*, green, yellow, seedy, mustard',
    text: 'Poop starts out black and sticky, turns greenish, and is mustard yellow and seedy within the first week. Two or more a day is usual in the early weeks. After 6 weeks, a gap of a few days can be normal while your baby is gaining weight.',
    source: SOURCES.diaperContents,
  },
  {
    title: 'Changing and diaper rash',
    keywords: 'rash, chang(e|es|ing), wipes?, cream, bottom, bum, diaper',
    text: 'Change every 3 to 4 hours, and soon after a poop. Clean with water from front to back, pat dry, and allow some time without a diaper. With a barrier cream, a rash usually clears in a few days; see a doctor if it bleeds or lingers.',
    source: SOURCES.diaperRash,
  },
];
