import { getAgeMonths } from '../age.js';

const SUBJECTS_BY_SEX = { female: 'she', male: 'he', unspecified: 'my baby' };
const SOLIDS_AGE_MONTHS = 5;

export function listStarterQuestions(child, now) {
  const isOlderBaby = getAgeMonths(child.birthDate, now) >= SOLIDS_AGE_MONTHS;
  const ageQuestions = isOlderBaby
    ? ['How many meals a day?', 'Why the night waking?', 'What helps with teething?']
    : [
        `Is ${SUBJECTS_BY_SEX[child.sex]} feeding enough?`,
        'Why the evening fuss?',
        'Enough wet diapers?',
        'What’s the safest way to sleep?',
      ];
  return ['Is this much sleep normal?', ...ageQuestions];
}
