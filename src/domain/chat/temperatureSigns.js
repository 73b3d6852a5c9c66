import { convertToCelsius } from '../units.js';
import { findMentions } from './matchVocabulary.js';
import { containsPhrase, findPhrases, joinPhrases, maskPhrases } from './phrasePatterns.js';
import { ADVERBS, BABY } from './vocabulary/common.js';

// The longest that 3 and 6 calendar months can be, so that no child leaves a band early.
const THREE_MONTHS_DAYS = 92;
const SIX_MONTHS_DAYS = 184;
const LOW_TEMPERATURE_C = 36;

// 30 to 44 is read as °C and 86 to 112 as °F, whichever unit the parent typed.
const VALUE = '(?<![.:])(3\\d|4[0-4]|8[6-9]|9\\d|10\\d|11[0-2])(\\.\\d+)?';
const UNIT = '((degrees?|deg) )?(degrees?|deg|c|f|celsius|centigrade|fahrenheit)';
const OTHER_UNIT = joinPhrases(`
  ml, oz, ounces?, minutes, hours, seconds?, secs?, days?, weeks?, wks?, weeker, months?, years?,
  cm, inch*, mm, g, grams?, kg, lbs?, pounds?, mg, percent, th, st, nd, rd, (per)?centile, times,
  bpm, db, dollars`);
// "90 to 100 ml" is a range, but "38.2 and 5 weeks old" and "39, 45 minutes ago" are readings.
const RANGE_END = `(?<!\\.\\d+) (to |or |and )?([3-9]\\d|\\d{3}) ${OTHER_UNIT}\\b(?! ago| old)`;
const READING = `(?<value>${VALUE})(?! ${OTHER_UNIT}\\b|${RANGE_END})`;
const MEASUREMENT = joinPhrases(`
  temperature, fever, thermometer, reading, reads, show(s|ing), measur*, rectal*, armpit,
  underarm, axillary, under (the|her|his) arm, forehead, ear, hot, warm, cold, burning, spik*`);

const BODY_READINGS = [
  `${READING} ${UNIT}`,
  `(?<=${MEASUREMENT} (\\S+ ){0,8})${READING}`,
  `${READING}(?= (\\S+ ){0,3}${MEASUREMENT}\\b)`,
  `(she|he|baby|newborn|old|now|its|it) (is |was |has |has a |got |(just )?hit |with )?(sitting |at |now |about |over |only |still |running )*${READING}`,
  `(?=\\d+\\.\\d)${READING}`,
];

const SURROUNDINGS = joinPhrases(`
  room, bedroom, nursery, house, flat, apartment, outside, outdoors, weather, heat ?wave, heat,
  forecast, (?<!(after|before|had|since) (\\w+ )?)(bath|bathwater|tub), water, pool, warmer,
  kettle, thermostat`);
const DRINK = '(milk|formula|bottles?|breastmilk)';
const LINKING_WORD = joinPhrases(`
  temperature, thermometer, is, its, it, was, be, at, about, around, to, of, reads?, says, should,
  gets?, up, over, ok, okay, too, hot, warm, cold, for, a, the, in, our, right, safe, good, fine,
  enough, set, like, nearly, today`);
const VALUES = `${VALUE}( ${UNIT})?( (to |or |and )?${VALUE}( ${UNIT})?)?`;
const BODY_SUBJECT =
  '(she|he|baby|fever|(her|his|baby|a) temperature) (is |was |of |at |has |reads )*';

const AMBIENT_READINGS = `
  ${SURROUNDINGS} (${LINKING_WORD} )*${VALUES},
  (?<!\\b${BODY_SUBJECT})${VALUES} ((${LINKING_WORD}|on|her|his|baby) )*(${SURROUNDINGS}|out|here|for (a |the |her |his )?${DRINK}),
  (warm*|heat*|cool*|serv*|mak*) (\\w+ ){0,2}${DRINK} (${LINKING_WORD} )*(to|at) ${VALUES},
  ${DRINK} (should be|be|at|is|was|need to be|have to be) (at |about |around |exactly )?${VALUES},
  (go|going|walks?) (out )?(at|in) ${VALUES},
  (its|it is|going to be) ${VALUES} (today|tomorrow|this week*), wash* ~ (at|on) ${VALUES}`;

const FEVER = `
  fever,
  (high|raised|elevated|slight|of a|running an?|has an?|got an?|hav(e|ing) an?|having|with an?|spik* an?) (\\w+ )?temperature,
  temperature (is |seems )?${ADVERBS}(high|up|rising|raised|climbing)`;
const FEELS = '(she|he|baby|newborn|old|(fore)?head|body|skin|chest|back|tummy) (is|are|feels?)';
const HIGH_FEVER = `
  (high|raging|bad) (fever|temperature), (fever|temperature) (is )?${ADVERBS}high,
  (burning|running) (hot|warm), burning up,
  ${FEELS} ${ADVERBS}(boiling|roasting|on fire|burning|scorching|(red|piping) hot|like an? (furnace|oven|radiator|heater|hot)),
  hot to (the )?touch, ${FEELS} (as )?hot (as|like|all over),
  ${FEELS} (very|really|so|extremely|super) (hot|warm)`;
const DANGER_AT_ANY_AGE = `
  (fever|temperature) ~ (wont|not) (come|coming|go|going|break*|drop*),
  fever ~ ([5-9]|five|six) days, low (body )?temperature,
  (her|his|baby|body) temperature (is |seems |keeps )?${ADVERBS}(low|dropping)`;
const FEVER_IN_GENERAL = `
  (hay|cabin) fever, i (still )?(breastfeed|nurse|pump) with a fever,
  (counts? as|considered|classed as|what is|temperature is|degrees is|for|check for) (a )?(high )?fever,
  fever (reduc*|medicine|syrup|drops|stuff), the fever one,
  (tell|know|check) (if|whether|when) ${BABY} (has|have|is running) a (fever|temperature),
  is ${VALUES} a fever,
  (i|husband|wife|partner|toddler|brother|sister) (have|has|had|have got|am running) a (\\w+ )?(fever|temperature),
  (normal|room|good|stable) temperature, (wash*|dry) ~ (low|high) temperature`;

function findBodyTemperaturesC(question) {
  if (!containsPhrase(question, VALUE)) return [];
  const bodyText = maskPhrases(question, AMBIENT_READINGS);
  return BODY_READINGS.flatMap((phrase) => findPhrases(bodyText, phrase))
    .map((match) => Number(match.groups.value))
    .map((value) => convertToCelsius(value, value > 50 ? 'F' : 'C'));
}

function getUrgentFeverC(ageDays) {
  if (ageDays < THREE_MONTHS_DAYS) return 38;
  return ageDays < SIX_MONTHS_DAYS ? 39 : 40;
}

/** Returns whether the normalized `question` reports a temperature that needs a doctor now. */
export function reportsUrgentTemperature(question, ageDays) {
  const temperaturesC = findBodyTemperaturesC(question);
  const isUrgent = (tempC) => tempC < LOW_TEMPERATURE_C || tempC >= getUrgentFeverC(ageDays);
  if (temperaturesC.some(isUrgent)) return true;

  const reportText = maskPhrases(question, FEVER_IN_GENERAL);
  const isReported = (phraseList) => findMentions(reportText, phraseList).length > 0;
  if (isReported(DANGER_AT_ANY_AGE)) return true;
  if (ageDays < THREE_MONTHS_DAYS && isReported(FEVER)) return true;

  const isUnmeasured = temperaturesC.length === 0;
  return isUnmeasured && ageDays < SIX_MONTHS_DAYS && isReported(HIGH_FEVER);
}
