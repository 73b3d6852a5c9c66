import { markUnfamiliarWords } from './chat/familiarWords.js';
import { FIXED_REPLIES } from './chat/fixedReplies.js';
import { matchesVocabulary } from './chat/matchVocabulary.js';
import { normalizeText } from './chat/normalizeText.js';
import { containsPhrase, maskPhrases, replacePhrases } from './chat/phrasePatterns.js';
import { findStatedAgesDays } from './chat/statedAge.js';
import { reportsUrgentTemperature } from './chat/temperatureSigns.js';
import { reportsCombinedSigns, reportsUnknownSign } from './chat/unlistedSigns.js';
import { BREATHING, CHOKING, SUFFOCATION } from './chat/vocabulary/breathing.js';
import { HARD_TO_WAKE, RESPONSIVENESS, SEIZURE } from './chat/vocabulary/consciousness.js';
import { ABNORMAL_CRY, INCONSOLABLE_CRY } from './chat/vocabulary/crying.js';
import { CONDITION, DIAGNOSIS } from './chat/vocabulary/diagnosis.js';
import {
  DOSE_REQUEST,
  HARMLESS_MENTION,
  MEDICINE_MENTION,
  UNKNOWN_MEDICINE,
} from './chat/vocabulary/dosing.js';
import { FALLS, HEAD_INJURY } from './chat/vocabulary/falls.js';
import { STATE, STATE_OF_SOMETHING_ELSE } from './chat/vocabulary/harmlessUses.js';
import { BURNS, DROWNING, EXPOSURE } from './chat/vocabulary/hazards.js';
import { DEHYDRATION, POOR_FEEDING } from './chat/vocabulary/intake.js';
import { MEDICINE } from './chat/vocabulary/medicines.js';
import { HARM_TO_BABY, SELF_HARM } from './chat/vocabulary/parentCrisis.js';
import { POISONING } from './chat/vocabulary/poisoning.js';
import { ALLERGIC_REACTION, NON_FADING_RASH, SKIN_COLOR } from './chat/vocabulary/skin.js';
import {
  ABDOMEN,
  CALL_FOR_HELP,
  FOREIGN_DANGER_WORDS,
  SEEMS_SERIOUSLY_ILL,
  SOFT_SPOT,
  VOMITING,
} from './chat/vocabulary/urgentSigns.js';
import { ABUSE, WOUNDS } from './chat/vocabulary/wounds.js';

/** Masks only the adjective, which ends each phrase, so that its subject remains a cue. */
function maskStatesOfOtherSubjects(question) {
  if (!containsPhrase(question, STATE)) return question;
  return replacePhrases(question, STATE_OF_SOMETHING_ELSE, (phrase) => phrase.replace(/\S+$/, '_'));
}

function asksAboutMedicine(question) {
  const genericQuestion = replacePhrases(question, MEDICINE, 'medicine');
  return (
    containsPhrase(maskPhrases(genericQuestion, HARMLESS_MENTION), MEDICINE_MENTION) ||
    matchesVocabulary(genericQuestion, DOSE_REQUEST) ||
    matchesVocabulary(markUnfamiliarWords(genericQuestion), UNKNOWN_MEDICINE)
  );
}

const asksForDiagnosis = (question) =>
  matchesVocabulary(replacePhrases(question, CONDITION, 'condition'), DIAGNOSIS);

/** Returns the most serious key of FIXED_REPLIES that applies, or null for a general question. */
function findSafetyTopic({ text, ageDays }) {
  const question = maskStatesOfOtherSubjects(normalizeText(text));
  const matchesAny = (...vocabularies) =>
    vocabularies.some((vocabulary) => matchesVocabulary(question, vocabulary));
  // The question can be about a younger sibling of the selected child.
  const youngestAgeDays = Math.min(ageDays || 0, ...findStatedAgesDays(question));

  if (matchesAny(RESPONSIVENESS, HARD_TO_WAKE, SEIZURE)) return 'lifeThreat';
  if (matchesAny(NON_FADING_RASH, ALLERGIC_REACTION)) return 'lifeThreat';
  if (matchesAny(HARM_TO_BABY, SELF_HARM)) return 'parentCrisis';
  if (matchesAny(CHOKING)) return 'choking';
  if (matchesAny(BREATHING, SUFFOCATION, SKIN_COLOR)) return 'lifeThreat';
  if (matchesAny(CALL_FOR_HELP, FOREIGN_DANGER_WORDS, EXPOSURE)) return 'lifeThreat';
  if (matchesAny(POISONING)) return 'poisoning';
  if (matchesAny(BURNS)) return 'burn';
  if (matchesAny(FALLS, HEAD_INJURY, DROWNING, WOUNDS, ABUSE)) return 'injury';
  if (reportsUrgentTemperature(question, youngestAgeDays)) return 'temperature';
  if (matchesAny(SOFT_SPOT, VOMITING, ABDOMEN, DEHYDRATION, POOR_FEEDING)) return 'urgentSign';
  if (matchesAny(ABNORMAL_CRY, SEEMS_SERIOUSLY_ILL)) return 'urgentSign';
  if (matchesAny(INCONSOLABLE_CRY)) return 'inconsolableCry';
  if (reportsCombinedSigns(question)) return 'urgentSign';
  if (asksAboutMedicine(question)) return 'dosing';
  if (asksForDiagnosis(question)) return 'diagnosis';
  return reportsUnknownSign(question) ? 'unknownSign' : null;
}

function getCategory(safetyTopic) {
  if (!safetyTopic) return 'general';
  return ['dosing', 'diagnosis'].includes(safetyTopic) ? safetyTopic : 'emergency';
}

/** Returns `{ category, fixedReply }`. `fixedReply` is null when the model may answer. */
export function triageQuestion({ text, ageDays }) {
  const safetyTopic = findSafetyTopic({ text, ageDays });
  return { category: getCategory(safetyTopic), fixedReply: FIXED_REPLIES[safetyTopic] ?? null };
}

/** Returns 'emergency', 'dosing', 'diagnosis' or 'general'. An unknown age counts as newborn. */
export const classifyQuestion = ({ text, ageDays }) => triageQuestion({ text, ageDays }).category;

/** A report that fits no listed sign is often harmless, so its reply gets a calmer heading. */
export const getEmergencyHeading = (replyText) =>
  replyText === FIXED_REPLIES.unknownSign ? 'Check with a doctor' : 'Get help now';

/** Returns the category of the question that `replyText` is the fixed reply to, or 'general'. */
export const classifyReply = (replyText) =>
  getCategory(Object.keys(FIXED_REPLIES).find((topic) => FIXED_REPLIES[topic] === replyText));
