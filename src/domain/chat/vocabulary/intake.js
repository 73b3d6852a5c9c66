import { joinPhrases } from '../phrasePatterns.js';
import { ADVERBS, BABY, CLAUSE_END, POSSESSIVE, PROLONGED } from './common.js';

const WET_DIAPER = '(wet (diaper|ones?)|wets|pee|wet (a|her|his) diaper|wetting)';
const DECLINE = `
  reduc*, decreas*, dropp*, declin*, dwindl*, plummet*, halved, slow* down, tail* off, disappear*,
  vanish*, stopped, (is|are|gone|way|right) down`;
const SHORTAGE = joinPhrases(`
  no, not, none, without, zero, fewer, less, (very|so|too) (few|little), barely, hardly, half, low,
  scant*, drop, down to, dried up, from \\d+ to [0-4], ${DECLINE}`);
const AT_MOST_THREE = '([0-3]|one|two|three|a couple( of)?|a single|once|twice)';
const ONLY_A_FEW = `(only|just) (\\w+ )?${AT_MOST_THREE}(?! (days?|weeks?|months?) old)`;

export const DEHYDRATION = {
  keywords: `
    dehydrat*, (${SHORTAGE}|${ONLY_A_FEW}) ~ ${WET_DIAPER},
    (not|less|barely|hardly) (as |an? |very |getting )?(wet|damp),
    (wet|pee) (once|twice|[123] times?),
    (nothing|(barely|hardly|not) (anything|much)) in ~ diaper, only (\\w+ )?wet ${AT_MOST_THREE},
    dry since, dry diaper (in a row|again),
    (another|[2-9]|two|three|four|second|third) dry diaper,
    diaper (have|has) (all )?been dry${CLAUSE_END},
    (?<!(than|least|to|or) )${AT_MOST_THREE} wet diaper (in ~ (\\d\\d hours|a day)|all day|since|(a|per) day)`,
  closeConcepts: [
    [WET_DIAPER, `${SHORTAGE}, ${ONLY_A_FEW}, ${PROLONGED} since`],
    [
      'diaper',
      'drier, dryer, (bone|still|staying|stayed|are|are all|off) dry, (much|way|are|lot) lighter',
    ],
    ['diaper, wet', ONLY_A_FEW, PROLONGED],
    ['diaper', 'crystals, brick dust, urates?'],
    ['pee', 'dark*, brown, orange, concentrated'],
    ['sunk*, hollow', 'eyes'],
  ],
  distantConcepts: [
    ['(1|one|last) (wet diaper|pee)', `${PROLONGED}, yesterday, last night`],
    [
      'dry, empty, unused, nothing in, (is|are) still',
      'diaper, been(?= dry)',
      `${PROLONGED}, \\d+ am, this morning`,
    ],
    ['(no|without( any)?) tears', 'dry, sunken, sticky, cracked, parched'],
  ],
  exceptions: `
    not wet (or|not|and not), (?<=(hungry|tired|fed) (\\w+ ){0,3})not wet,
    what (does|do) (a )?dehydrat*, (i am|i get|am i) ${ADVERBS}dehydrated,
    dry (skin|patch*|scalp),
    (?<!not (\\w+ )?)(plenty of|lots of|loads of|normal|good|regular|heavy|how many|every) ${WET_DIAPER},
    ${WET_DIAPER} (are |is |seem )?(fine|normal|ok|good|on me|through|everywhere|at night|overnight),
    ${SHORTAGE} (had )?(a |any )?(sure|know|mind|like|track*|count*|log*|wak*|sleep*|nap*|poop|dirty|fever|rash|leak*|hungry),
    (dirty|poop) diaper, diaper (rash|cream|bag|size|chang*), still (leak*|\\w+ing|awake|asleep)`,
};

const FEED = joinPhrases(`
  feed, feeding, fed, eat, eating, eaten, ate, drink, drinking, drunk, drank, nurse, nursing,
  nursed, breastfeed(ing)?, suck, sucking, suckl*,
  (tak*|accept*) (her |his |any |the |mothers? )?(milk|feeds?), tak* (any|her|his) bottles`);
const MILK = '(milk|feeds?|feedings?|bottles?|breast|boob|formula|fluids)';
const REFUSES = joinPhrases(`
  not, wont, cant, refus*( to)?, reject*, turn* down, stopped, quit, barely, hardly,
  not want(ing)?( to)?, (no|not|lost|losing|zero) interest(ed)? in, (un|dis)interested in,
  not keen (on|to), reluctant to, unwilling to`);
const REFUSES_MILK = `${REFUSES} ((had|have|tak*|took|touch*|accept*|manag*) )?((a|any|of|the|her|his|proper|full|single) )*${MILK}`;
const VERY_LITTLE = `
  (very|so|too) (little|less), (next to|almost|practically) nothing, (hardly|barely) any*,
  (much|way|far|a lot) less, less than (usual|normal|half|a third), under (half|a third),
  poor(ly)?, badly,
  (half|third|quarter|fraction) (of )?(what|as much|the amount|((her|his|the|their) )?(usual|normal))`;

const FEEDING_HABIT = joinPhrases(`
  unless, when(ever)?, while, without, until, if, because, from,
  on (the|one|my|a|demand|schedule), out of, with (a|the|my|her|his|me|dad),
  for (a (bit|second|moment)|long|very long|me|dad|the (sitter|nanny)), to sleep, enough, every,
  all (of|her|his|the), (the|a) (whole|full), as (long|often|frequently), at (?!all)\\w+,
  (in|during) (the|public|one|a (sling|carrier)), overnight, before,
  ((for|in) )?([1-5]|an|two|three|four|five)(\\.\\d)? hours, (for|in) \\w+ minutes, yet,
  (him|her)self,
  (${POSSESSIVE} |any |a )?(solid*|pur[e]+s?|foods?|veg*|fruit|meat|lumps|cereal|broccoli|water|dinner|lunch|breakfast|thumb|pacifier|dummy)`);

export const POOR_FEEDING = {
  overrides: `
    ${REFUSES} (${FEED}|latch*|had anything) ~ ${PROLONGED}(?<!solids? (\\S+ ){0,4}\\S+)(?<!\\bi not (\\S+ ){1,4}\\S+)`,
  keywords: `
    ${REFUSES} ${ADVERBS}${FEED}, ${REFUSES} (her |his |any |the |all )?(milk|feeds|feedings),
    ${REFUSES} (tak*|had|touched|manag*) (anything|a drop|any ${MILK}),
    (barely|hardly) (tak*|had|touched) \\w+ ${MILK},
    ((trouble|difficulty) feeding|struggl* to (feed|suck|drink))(?! (her|him)\\b),
    only (tak*|hav*|manag*) (a few|a couple of) (sips|sucks|drops),
    (?<!wean* (\\w+ )?)off (her|his|their) (feeds|milk|bottles|food), refus* (everything|all),
    (refus*|miss*|skipp*|reject*) (\\w+ ){0,2}(all|every|any|[2-9]|two|three|four|five|several|few) (of )?(her |his |the )?${MILK},
    (skipping|missing|missed) (her |his )?(feeds|feedings), weak* suck*,
    (baby|she|he|has) left (feeding|milk), no appetite,
    (turn* ~ from|clamp* ~ at|push* away|sleep* through|slept through) (every|all \\w+|(\\w+ )?last \\w+) ${MILK},
    (cant|barely|hardly) get ${BABY} to (${FEED}|take)(${CLAUSE_END}| any*),
    cant get (any )?(milk|anything) (in|into|down), (${FEED}|tak*|took) nothing,
    without (taking|drinking) any*, nothing (to (eat|drink) )?since,
    no (feeds?|milk|fluids) (for |in )?${PROLONGED}, not had (a|any) ${MILK} ~~ (wont|refus*),
    ${PROLONGED} without (a |any )?(${FEED}|${MILK}),
    ${REFUSES} ~~ the last ([3-9]|three|four|few) feeds,
    last (\\w+ )?(feed|fed|ate|bottle) ~ (yesterday|([89]|[1-9]\\d) hours ago),
    ${REFUSES} (take |taking |both )?(the )?(latch|nurse|breast|boob) (or|and|nor|${REFUSES}) ~ (bottle|syringe|cup)`,
  closeConcepts: [
    [VERY_LITTLE, `${FEED}, ${MILK}, tak*, took, had, having, intake`],
    [`${REFUSES_MILK}, (nothing|anything) to (eat|drink)`, `${PROLONGED}, altogether`],
    [
      '(?<!night |dream |cluster )(feeding|feeds|eating|appetite|intake|suck*)(?= (has|have|is|are|seems))',
      `${joinPhrases(DECLINE)}(?! (to|from|at night)\\b), terrible, awful, gone${CLAUSE_END}, weak*, bad`,
    ],
    [
      '(had|taken|drunk) ~ ([1-4] (oz|ounces?)|\\d\\d ml)(?= (total|in (total|the whole|\\d\\d hours)|all day|since)\\b)',
      PROLONGED,
    ],
    [
      'only (had|taken|took|drank|drunk|eaten|ate|managed|fed|nursed)',
      'a (few|couple|tiny|little), [1-6] (oz|ounces?), \\d\\d ml, once, twice, one, two, [12] (feeds?|bottles?)',
      `${PROLONGED}, since`,
    ],
  ],
  distantConcepts: [
    [
      'giv* up, (push*|turn*) ~ away, (two|few|couple of) (sucks|sips)',
      PROLONGED,
      `${MILK}, sucks, stop*`,
    ],
    [`push* ~ ${MILK} away`, PROLONGED],
  ],
  exceptions: `
    (i|we|i am|we are|i have|am i) (${REFUSES} ${FEED}|miss*),
    (when|while|if) (she|he|baby) is not ${FEED},
    ${REFUSES} ${ADVERBS}${FEED} (much |well |as much |as well )?${FEEDING_HABIT},
    (should i|to|or|rather|about|for|by|of) not ${FEED}, nothing but,
    (slept|sleeps?|sleeping|can ${BABY} go) (for )?${PROLONGED},
    (sleep*|slept|nap*) ${ADVERBS}(poorly|badly|little|less),
    (poor|little|less|any) (sleep|naps?|latch)`,
};
