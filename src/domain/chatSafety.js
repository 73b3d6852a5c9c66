import { FIXED_REPLIES } from './chat/fixedReplies.js';
import { normalizeText } from './chat/normalizeText.js';
import { containsPhrase, maskPhrases } from './chat/phrasePatterns.js';
import { findStatedAgesDays } from './chat/statedAge.js';
import { reportsUrgentTemperature } from './chat/temperatureSigns.js';
import {
  EXPRESSIONS_OF_ALARM,
  MINOR_SYMPTOMS,
  ORDINARY_USES,
} from './chat/vocabulary/combinedSigns.js';
import { RESPONSIVENESS, SEIZURE } from './chat/vocabulary/consciousness.js';
import { ABNORMAL_CRY, INCONSOLABLE_CRY } from './chat/vocabulary/crying.js';
import { DIAGNOSIS } from './chat/vocabulary/diagnosis.js';
import { DOSING } from './chat/vocabulary/dosing.js';
import { ALLERGIC_REACTION, BURNS, DROWNING, FALLS, WOUNDS } from './chat/vocabulary/injuries.js';
import { DEHYDRATION, POOR_FEEDING } from './chat/vocabulary/intake.js';
import { BREATHING, CALL_FOR_HELP, CHOKING, SKIN_COLOR } from './chat/vocabulary/lifeThreats.js';
import { HARM_TO_BABY, SELF_HARM } from './chat/vocabulary/parentCrisis.js';
import { POISONING } from './chat/vocabulary/poisoning.js';
import { BODY_REPORT, ROUTINE_SUBJECT } from './chat/vocabulary/unknownSigns.js';
import {
  NON_FADING_RASH,
  SEEMS_SERIOUSLY_ILL,
  SOFT_SPOT,
  VOMITING,
} from './chat/vocabulary/urgentSigns.js';

/**
 * A vocabulary's `signs` always match. Its `keywords` match unless they are part of one of its
 * `exceptions`, so an unforeseen use of "fell" is an emergency and "fell asleep" is not.
 */
function matchesVocabulary(question, { signs, keywords, exceptions }) {
  if (signs && containsPhrase(question, signs)) return true;
  if (!keywords || !containsPhrase(question, keywords)) return false;
  return !exceptions || containsPhrase(maskPhrases(question, exceptions), keywords);
}

function reportsCombinedSigns(question) {
  const reportText = maskPhrases(question, ORDINARY_USES);
  const symptoms = MINOR_SYMPTOMS.filter((symptom) => containsPhrase(reportText, symptom));
  return symptoms.length >= (containsPhrase(reportText, EXPRESSIONS_OF_ALARM) ? 1 : 2);
}

const reportsUnknownSign = (question) =>
  containsPhrase(question, BODY_REPORT) && !containsPhrase(question, ROUTINE_SUBJECT);

/** Returns the most serious key of FIXED_REPLIES that applies, or null for a general question. */
function findSafetyTopic({ text, ageDays }) {
  const question = normalizeText(text);
  const matchesAny = (...vocabularies) =>
    vocabularies.some((vocabulary) => matchesVocabulary(question, vocabulary));
  // The question can be about a younger sibling of the selected child.
  const youngestAgeDays = Math.min(ageDays || 0, ...findStatedAgesDays(question));

  if (matchesAny(RESPONSIVENESS, SEIZURE, NON_FADING_RASH, ALLERGIC_REACTION)) return 'lifeThreat';
  if (matchesAny(HARM_TO_BABY, SELF_HARM)) return 'parentCrisis';
  if (matchesAny(CHOKING)) return 'choking';
  if (matchesAny(BREATHING, SKIN_COLOR, CALL_FOR_HELP)) return 'lifeThreat';
  if (matchesAny(POISONING)) return 'poisoning';
  if (matchesAny(FALLS, BURNS, DROWNING, WOUNDS)) return 'injury';
  if (reportsUrgentTemperature(question, youngestAgeDays)) return 'temperature';
  if (matchesAny(SOFT_SPOT, VOMITING, DEHYDRATION, POOR_FEEDING)) return 'urgentSign';
  if (matchesAny(ABNORMAL_CRY, SEEMS_SERIOUSLY_ILL)) return 'urgentSign';
  if (matchesAny(INCONSOLABLE_CRY)) return 'inconsolableCry';
  if (reportsCombinedSigns(question)) return 'urgentSign';
  if (matchesAny(DOSING)) return 'dosing';
  if (matchesAny(DIAGNOSIS)) return 'diagnosis';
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

/** Returns the category of the question that `replyText` is the fixed reply to, or 'general'. */
export const classifyReply = (replyText) =>
  getCategory(Object.keys(FIXED_REPLIES).find((topic) => FIXED_REPLIES[topic] === replyText));
