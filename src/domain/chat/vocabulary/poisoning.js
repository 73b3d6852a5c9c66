import { joinPhrases } from '../phrasePatterns.js';
import { BABY, matchDenial } from './common.js';
import { FOOD } from './foods.js';
import { MEDICINE } from './medicines.js';

const HAZARD = joinPhrases(`
  batter(y|ies), magnets?, coins?, penny, buttons?, beads?, orbeez, marbles?, legos?, pins?,
  screws?, earrings?, balloon, (piece|bit|shard) of (plastic|glass|metal|foil), stones?, pebbles?,
  silica*, bleach, detergent,
  (laundry|dishwasher|washing|tide|detergent) (up )?(pods?|tabs?|tablets?|capsules?|liquid|powder),
  cleaner, toilet \\w+, flea \\w+, repell[ae]nt, fertili[sz]er, descaler, lighter fluid,
  cleaning \\w+, for (washing|cleaning), disinfectant, dettol, lysol, clorox, chemicals?,
  sanit[iy][sz]er, antifreeze, petrol, gasoline, kerosene, paraffin, paint, glue, polish, acetone,
  perfume, mouthwash, shampoo, soap, lotion, (diaper|rash) cream, sudocrem,
  (essential|eucalyptus|tea tree|lamp|baby|lavender) oils?, diffuser, freshener, pesticide,
  (weed|bug|ant|rat|mouse|slug) ?(killer|bait|spray|pellets?), mothballs?, alcohol, wine, beer,
  vodka, whiske?y, rum, gin, nicotine, vape*, e liquid, cigarettes?, tobacco, snus, zyn, cannabis,
  weed, marijuana, thc, edibles?, gumm(y|ies), cocaine, fentanyl, methadone, drugs, pills?,
  tablets?, capsules?, (house ?)?plants?, lea(f|ves), (wild )mushrooms?, toadstool, litter, vicks,
  (mushrooms?|berr(y|ies)) (from|in|off) (the|a),
  (my|grandmas|grandpas|dads|adult) (\\w+ ){0,2}${MEDICINE}`);

const SMALL_OBJECT =
  '(batter(y|ies)|magnets?|pills?|tablets|coins?|pods?|beads?|earrings?|pins?|screws?|marbles?)';

const INGESTED = joinPhrases(`
  ate, eaten, drank, drunk, chewed, licked, sucked, bit, bitten, gulped, sipped,
  got (into|hold of|some of), gotten (into|hold of),
  (had|took|got) a (sip|swig|mouthful|bite|lick|taste), (she|he|baby) (drink|eat),
  (is|was|been|found \\w+|caught \\w+) (eating|drinking|chewing|sucking|licking)`);

const EXCESS = joinPhrases(`
  too (much|many|soon), double*, twice, triple, extra, wrong, adult, expired, (two|2) doses,
  (\\d+|ten) times (the|too), by (mistake|accident), accidentally, instead of`);
const GAVE = '(gave|given|had|got|took|taken|drank|dosed)';
const MEDICINE_OR_DOSE = `(${MEDICINE}|doses?|dosed|dosage)`;

export const POISONING = {
  signs: `
    overdos*, double dosed, poison control,
    (found|playing) ~ with ~ (${MEDICINE}|bleach|batter(y|ies)|magnets?|pods?),
    ${MEDICINE} (bottle |packet )?(is|was) (open|empty|half empty) ~ ${BABY},
    ${GAVE} ~ ${EXCESS} ~ ${MEDICINE_OR_DOSE},
    (accidentally|mistakenly|both) ~ ${GAVE} ~ ${MEDICINE_OR_DOSE},
    ${GAVE} ~ ${MEDICINE_OR_DOSE} ~ (twice(?! (a day|daily))|by (mistake|accident)|accidentally|instead of|meant to|supposed to be|should have been),
    (drank|drunk|ate|eaten|got into) ~ ${MEDICINE}, ${SMALL_OBJECT} ~ (missing|gone),
    (missing|cant find) ~ ${SMALL_OBJECT}, ${HAZARD} ~ (up|stuck in) ~ (nose|ear),
    (${SMALL_OBJECT}|cigarette|vape) ~ (in|out of) (her|his|baby|their) (mouth|nose|ear),
    (bleach|cleaner|chemicals?|detergent|sanit[iy][sz]er|spray|glue) ~ in(to)? (her|his|baby) (eyes?|mouth),
    (gave|given|fed) ~~ (of )?(my|my own|grand*|adult|(her|his) (brothers|sisters|dads)) (?!baby|son|daughter|newborn|\\d)(\\w+ )?${MEDICINE},
    (gave|given|fed) ~ (${HAZARD}|honey) ~ (accident*|mistake),
    (accidentally|mistakenly) (gave|fed|made|mixed|used) ~~ ${HAZARD}`,
  keywords: `swallowed, ingested, poison*, ${INGESTED} ~ ${HAZARD}, (did|if) (she|he|baby) swallows? ~ ${HAZARD}`,
  exceptions: `
    swallowed ((a|an|some|the|her|his|too|much|lot|lots|bit|little|of|any|more|own|mouthful) )*(air|wind|spit up|saliva|mucus|bath ?water|${FOOD})(?! (beads?|pit|stone)),
    ${matchDenial('swallowed')}, (much|milk|food) (she|he|baby) (has |is |actually )*swallowed,
    (?<!think )(i|we) (have |just |only |had |am )*${INGESTED}, swallowed my pride, milk drunk,
    (plants?|flowers) (are|is) poisonous, (i|we) (have|had|got) food poisoning`,
};
