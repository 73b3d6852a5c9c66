import { joinPhrases } from '../phrasePatterns.js';
import { BABY } from './common.js';
import { FOOD } from './foods.js';
import { MEDICINE } from './medicines.js';

const SYMPTOM = joinPhrases(`
  fever, temperature, pain, cough, cold, congestion, (blocked|stuffy|runny) nose, teething,
  reflux, colic, gas, wind, constipation, diarrhea, allerg*, thrush, earache, jabs, shots,
  vaccin*`);

const NOT_A_MEDICINE = joinPhrases(`
  ${FOOD}, time, tummy, sleep, naps?, baths?, attention, longer, more, extra, less, of, oz,
  ounces?, ml, scoops?, times, meals?, minutes, hours, days, weeks, spoon*, teaspoons?,
  tablespoons?, top, it, the, a, an, her, his, him, them, my, each, this, that, pumped, whole,
  finger, skin, screen, daylight, notice, space, baby, cool*, cold, warm, frozen, boiled, fresh,
  plain, ready, donor, some, per, in, at, exactly, roughly`);
const UNKNOWN_PRODUCT = `(?!${NOT_A_MEDICINE}\\b)[a-z]+`;

const DOSING_CUE = joinPhrases(`
  how (much|many|often|soon|frequently|far apart)(?! (\\w+ )?(${FOOD}|sleep|naps?|wet|diaper|tummy)\\b)(?! should (she|he|i) (feed|sleep|eat|nap)),
  how long (between|until|before|after|till|apart), ml, amount,
  (give|have|take) (\\w+ ){0,2}(more|another|again), (more|another|next one|again) (yet|now),
  repeat, top (it )?up, alternat*, together, as well, too much, max*, increase,
  (was|is) (that|it|this) (ok|okay|safe|enough|right|alright|fine),
  (can|should|do) i (also )?(give|stop|keep giving)(?! (her |him )?a (bath|bottle|feed))`);

// The medicine is background to a question about something else, or is not being given at all.
const BACKGROUND_MENTION = joinPhrases(`
  (had|gave|given|got|after|since|on|finished|started|starting|takes|gets|prescribed) ((her|him|his|the|some|a|baby|course|of|reflux|starting|and|shots|jabs|vaccin*) )*${MEDICINE}( d)?( drops)?(?= (\\S+ ){0,25}(sleep*|naps?|settle|soothe|comfort|poop|diaper|feed*|bath*|routine|bedtime|fussy|tummy time)\\b),
  (log*|track*|record*|store|storing|pack*|spilled|spilt) ((her|his|the|some|a|baby|my) )*${MEDICINE},
  ${MEDICINE} (stains?|cabinet|cupboard), foods? (\\w+ ){1,3}vitamins?,
  vitamin k (shot|injection|jab)`);

export const DOSING = {
  signs: `
    mg, mcg, micrograms?, iu, ${MEDICINE} (\\S+ ){0,30}${DOSING_CUE},
    ${DOSING_CUE} (\\S+ ){0,30}${MEDICINE},
    how many (drops?|puffs?|sachets|sprays|squirts|droppers?|syringes)(?! of ${FOOD}),
    how (much|many ml|many ml of|much of the|much baby|much of this) ${UNKNOWN_PRODUCT} (stuff |liquid |drops |suspension )?((can|should|do|could|shall) (i|we|you) give|to give|is safe|(can|should) ${BABY} (have|take)|for (a|an|my) \\S+ (kg|kilos?|lbs?|pounds?|weeks?|months?)),
    (how many|\\d) (ml|drops|teaspoons?|tsp) of ${UNKNOWN_PRODUCT},
    give (${BABY} )?(?!${NOT_A_MEDICINE}\\b)(\\w+ ){1,2}(for|to (bring|get|lower|help with|ease|stop|relieve)) ~ ${SYMPTOM},
    (what|anything|something) (\\w+ ){0,3}(give|take) ~ (for|to (bring|get|lower|help with|ease|stop|relieve)) ~ ${SYMPTOM},
    (give ${BABY} (something|anything)|(what|anything|something) (\\w+ ){0,2}give ${BABY}) to (make|help|knock) ${BABY} (sleep|drowsy|out|poop),
    sedate, (strength|concentration) (\\w+ ){0,3}(give|suspension|liquid),
    ${BABY} (have|take|get) (anything|something) (for|to help with) ~ ${SYMPTOM},
    how (much|many|often) ~ saline, how much (iron|zinc|fluoride|calcium|magnesium),
    (?<![\\d.])\\d(\\.\\d+)? ml (?!of ${FOOD})(\\w+ ){0,2}(right|ok|okay|safe|correct|too much|for|every),
    (whiske?y|brandy|rum|alcohol|clove oil|herbs?|remed(y|ies)) ~ (gums|(her|his|the) bottle|for ${SYMPTOM}),
    (pharmacist|chemist|label|leaflet|syringe|dropper) ~ \\d(\\.\\d+)?(?! (days?|weeks?|months?|hours|oz|scoops?)\\b),
    (how much|can ${BABY} take) ${UNKNOWN_PRODUCT}(?<!ing|[^aeiou]s|poop|pee|vomit|is|now|then|though|tho|today)( \\.)?$,
    (fill|how much|how far) ~~ (syringe|dropper)(?<!(colostrum|milk) (\\S+ ){0,9}\\S+),
    how much ~ ${SYMPTOM} (stuff|liquid|mixture)`,
  keywords: `${MEDICINE}, doses?, dosed, dosing, dosages?, (what|right|correct|safe|next) (dos|doze)`,
  exceptions: `
    ${BACKGROUND_MENTION},
    dose of (reassurance|sun*|daylight|fresh air|reality|cuddles?|sleep|tummy time|patience|caffeine),
    (^|(?<=\\. )|(why|when|how|long|often|sleep|milk|formula) )dose (she|he|my|it|this|that|a|baby|the|anyone),
    small doses`,
};
