import { UNFAMILIAR_WORD } from '../familiarWords.js';
import { joinPhrases } from '../phrasePatterns.js';
import { BABY } from './common.js';
import { FOOD } from './foods.js';

// These vocabularies read a question in which every medicine's name has become "medicine".

const SYMPTOM = joinPhrases(`
  fever, temperature, pain, cough, cold, congestion, (blocked|stuffy|runny) nose, teething, reflux,
  colic, gas, wind, constipat*, diarrhea, vomit, allerg*, thrush, earache, eczema, itch*, jabs,
  shots, needles, vaccin*, immuni[sz]*`);
const FOR_A_SYMPTOM = `(for|against|to (bring|get|lower|reduce|help with|ease|stop|relieve)) (\\w+ ){0,2}${SYMPTOM}`;

const AMOUNT_QUESTION = joinPhrases(`
  how (much|many|often|frequently)(?! (\\w+ )?(${FOOD}|sleep|naps?|wet|diaper|tummy|crying)\\b)(?! (should|do|can) \\w+ (feed|sleep|eat|nap|burp|bath*|massage|do|change|hold)\\b),
  (what|right|correct|safe) (amount|quantity|strength)`);
const DOSING_CUE = `
  ${AMOUNT_QUESTION}, how (soon|far apart|long (between|until|before|after|till|apart)), ml,
  amount, (give|have|take|go) (\\w+ ){0,2}(more|another|again),
  (more|another|next one|again) (yet|now), repeat, top (it )?up, alternat*, together, as well,
  too much, max*, increase, before or after,
  (was|is) (that|it|this) (ok|okay|safe|enough|right|alright|fine),
  (can|should|do) i (also )?(give|stop|keep giving)(?! (her |him )?a (bath|bottle|feed))`;
const DOSAGE_FORM = `
  drops(?! (of|in|off|a|the|her|his)\\b), puffs?, sachets?, sprays?, squirts?, dropper*, syringes?,
  suspension, gel, ointment, (thrush|eczema|steroid|fungal) cream, saline, tonic`;
const HOME_REMEDY = `
  whiske?y, brandy, rum, (clove|castor|cod liver) oil, herb*, remed(y|ies), ch?amomile, fennel,
  ajwain, hing, ghutti, nutmeg, iron, zinc, fluoride, calcium, magnesium`;

// The medicine is background to a question about something else, or is not being given at all.
const BACKGROUND_MENTION = joinPhrases(`
  (had|gave|given|got|after|since|on|finished|started|starting|takes|gets|prescribed) ((her|him|his|the|some|a|baby|course|of|reflux|starting|and|shots|jabs|vaccin*) )*medicine( d)?( drops)?(?= (\\S+ ){0,25}(sleep*|naps?|settle|soothe|comfort|poop|diaper|feed*|bath*|routine|bedtime|fussy|tummy time)\\b),
  (log*|track*|record*|store|storing|pack*|spilled|spilt) ((her|his|the|some|a|baby|my) )*medicine,
  medicine (stains?|cabinet|cupboard), foods? (\\w+ ){1,3}medicine,
  medicine k (shot|injection|jab)`);

export const MEDICINE_MENTION = `
  medicine, (re)?doses?, dosed, dosing, dosages?, (what|right|correct|safe|next) (dos|doze), mg,
  mcg, micrograms?, iu, sedate, tds, tid, qid, qds, bd, prn`;

export const HARMLESS_MENTION = `
  ${BACKGROUND_MENTION}, without (any |using |giving )?medicine, small doses,
  dose of (reassurance|sun*|daylight|fresh air|reality|cuddles?|sleep|tummy time|patience|caffeine),
  (^|(?<=\\. )|(why|when|how|long|often|sleep|milk|formula) )dose (she|he|my|it|this|that|a|baby|the|anyone)`;

/** A request for an amount, whether or not it names the medicine. */
export const DOSE_REQUEST = {
  keywords: `
    (something|anything|what) (\\w+ ){0,4}to (make|help|knock) ${BABY} (sleep|drowsy|out|poop)(?<=give (\\S+ ){3,6}\\S+),
    how many drops?(?! of (\\w+ )?${FOOD}),
    (0\\.\\d|1\\.25|2\\.5|3\\.75) or \\d(\\.\\d+)? (ml|for),
    (?<![\\d.])\\d(\\.\\d+)? ml (?!of ${FOOD})(\\w+ ){0,2}(right|ok|okay|safe|correct|enough|too much|for|every|twice)`,
  closeConcepts: [
    [
      DOSAGE_FORM,
      `${AMOUNT_QUESTION}, too many, how many times (\\w+ ){2}(use|apply), how far, fill, times a day`,
    ],
    [HOME_REMEDY, `${AMOUNT_QUESTION}, ${FOR_A_SYMPTOM}, gums, give, in (her|his|the) bottle`],
    ['amount, half, quarter', 'on the (box|label|packet|leaflet)', 'give'],
    ['strength, concentration', 'give, suspension, liquid'],
    [
      'pharmacist, chemist, label, leaflet, (box|packet) says, prescribed, syringe, dropper',
      '\\d(\\.\\d+)?(?! (days?|weeks?|months?|hours|oz|scoops?)\\b)',
    ],
    [
      `(${SYMPTOM}|pink|red|orange|purple|strawberry|cherry) (stuff|liquid|mixture|one)`,
      `${AMOUNT_QUESTION}, give`,
    ],
    [
      FOR_A_SYMPTOM,
      '(what|anything|something) ~ (give|take), (give|(can|could|should) (\\w+ ){1,4}(take|have|get)) ~ (any|some)thing',
    ],
  ],
  distantConcepts: [
    ['suspension', AMOUNT_QUESTION],
    ['medicine', DOSING_CUE],
    [FOR_A_SYMPTOM, AMOUNT_QUESTION],
    ['pharmacy, chemist, drugstore, prescribed', `${AMOUNT_QUESTION}, give, ${FOR_A_SYMPTOM}`],
  ],
  exceptions: '(colostrum|milk) ~~ (syringes?|droppers?), syringe feed*, iron rich',
};

const PRODUCT = `(the |this |that |some |baby |childrens )?${UNFAMILIAR_WORD}`;
const NOT_A_FOOD_OR_NAME = `(?! (${UNFAMILIAR_WORD} )?(${FOOD}|an?|the|her|his|some|more|tummy|time)\\b)`;

/** Reads the output of markUnfamiliarWords. An unknown thing that is measured out is a medicine. */
export const UNKNOWN_MEDICINE = {
  keywords: `
    (how much( of)?|(ml|drops?|teaspoons?|tsp|amount|quantity) of|giv(e|ing)( ${BABY})?|can ${BABY} (take|have)) ${PRODUCT}${NOT_A_FOOD_OR_NAME},
    ${UNFAMILIAR_WORD} (drops (for|how|safe|ok)|suspension|gel|ointment|spray),
    ${UNFAMILIAR_WORD} (\\. )?how (much|often|many (ml|times|drops|days))( \\.| to give| for| can i give|$),
    how often (\\w+ ){1,2}(have|use|take|apply) ${PRODUCT}${NOT_A_FOOD_OR_NAME}`,
  closeConcepts: [[FOR_A_SYMPTOM, 'give, giving, have, take', UNFAMILIAR_WORD]],
};
