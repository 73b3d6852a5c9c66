import { joinPhrases } from '../phrasePatterns.js';
import { FOOD } from './foods.js';
import { MEDICINE } from './medicines.js';

const HAZARD = `
  batter(y|ies), magnets?, coins?, penny, buttons?, beads?, orbeez, marbles?, legos?, pins?,
  screws?, earrings?, balloon, (piece|bit|shard) of (plastic|glass|metal|foil), stones?, pebbles?,
  silica*, bleach, detergent,
  (laundry|dishwasher|washing|tide|detergent) (up )?(pods?|tabs?|tablets?|capsules?|liquid|powder),
  cleaner, toilet \\w+, flea \\w+, repell[ae]nt, fertili[sz]er, descaler, lighter fluid,
  cleaning \\w+, for (washing|cleaning), disinfectant, dettol, lysol, clorox, chemicals?,
  sanit[iy][sz]er, antifreeze, petrol, gasoline, kerosene, paraffin, paint, glue, polish, varnish,
  remover, acetone, perfume, mouthwash, shampoo, soap, lotion, (diaper|rash) cream, sudocrem,
  (essential|eucalyptus|tea tree|lamp|baby|lavender) oils?, diffuser, freshener, pesticide,
  (weed|bug|ant|rat|mouse|slug) ?(killer|bait|spray|pellets?), mothballs?, alcohol, wine, beer,
  vodka, whiske?y, rum, gin, nicotine, vape*, e liquid, cigarettes?, tobacco, snus, zyn, cannabis,
  weed, marijuana, thc, edibles?, gumm(y|ies), cocaine, fentanyl, methadone, drugs, pills?,
  tablets?, capsules?, (house ?)?plants?, lea(f|ves), (wild )mushrooms?, toadstool, litter, vicks,
  (mushrooms?|berr(y|ies)) (from|in|off) (the|a), camphor, naphthalene, phenyl, harpic, acid,
  turpentine, thinner, insecticide, mosquito \\w+, softener, dye, ink, needle, staple, tack`;

const SMALL_OBJECT = `
  batter(y|ies), magnets?, pills?, tablets, coins?, pods?, beads?, earrings?, pins?, screws?,
  marbles?, blister pack, bleach`;

const INGESTED = joinPhrases(`
  ate, eaten, drank, drunk, chewed, licked, sucked, bit(?! of)(?<!a bit), bitten, gulped, sipped,
  consumed, tasted, got(ten)? (into|hold of|some of|the (lid|cap|top) off), had some of,
  (had|took|got) a (sip|swig|mouthful|bite|lick|taste), (she|he|baby) (drink|eat|swallows?),
  (is|was|been|found \\w+|caught \\w+) (eating|drinking|chewing|sucking|licking)`);
const IN_AN_OPENING = '(in|into|up|on|out of) (her|his|baby|their) (mouth|nose|nostril|ear|eyes?)';

const GAVE = 'gave, given, had, got, took, taken, drank, dosed, fed, made, mixed, used, put';
const MISTAKE = `
  by (mistake|accident), accident*, mistaken*, instead of, meant to, supposed to be,
  should have been, mixed up, misread, without (knowing|realis*|realiz*)`;
const EXCESS = `
  too (much|many|soon), double*, twice(?! (a day|daily)), triple, extra, wrong, adult,
  toddlers?(?= dos), expired, (two|2) doses, (\\d+|ten) times (the|too), both, whole bottle`;
const SOMEONE_ELSES = `
  (of|him|her|baby) (my|her|his|grand*|adult)(?! (baby|son|daughter|newborn|\\d+)\\b)(?<!(him|her|baby) (her|his)),
  my own, (her|his) (brothers|sisters|dads)`;

export const POISONING = {
  keywords: 'swallowed, ingested, poison*, overdos*, double dosed',
  closeConcepts: [
    [`${INGESTED}, ${IN_AN_OPENING}`, HAZARD],
    [INGESTED, MEDICINE],
    ['missing, gone, cant find, (found|playing) ~ with', SMALL_OBJECT],
    ['(found|playing) ~ with, (is|was) (open|empty|half empty)', MEDICINE],
    [SOMEONE_ELSES, 'gave, given, fed', MEDICINE],
    [EXCESS, GAVE, MEDICINE],
    ['(gave|given) ~ (\\d\\d+|[6-9]) ml(?<!\\.\\d+ ml)', MEDICINE],
    [EXCESS, GAVE, 'doses?, dosed, dosage'],
  ],
  distantConcepts: [
    [MISTAKE, GAVE, MEDICINE],
    [MISTAKE, GAVE, HAZARD],
    [MISTAKE, GAVE, 'doses?, dosed, dosage, honey'],
  ],
  exceptions: `
    swallowed ((a|an|some|the|her|his|too|much|lot|lots|bit|little|of|any|more|own|mouthful) )*(air|wind|spit up|saliva|mucus|bath ?water|${FOOD})(?! (beads?|pit|stone)),
    (much|milk|food) (she|he|baby) (has |is )*swallowed, swallowed my pride, milk drunk,
    (?<!think )(i|we) (have |just |only |had |am )*${INGESTED},
    (plants?|flowers) (are|is) poisonous, (i|we) (have|had|got) food poisoning,
    (shampoo|soap|lotion) ~ (her|his) (eyes?|ear)`,
};
