import { joinPhrases } from '../phrasePatterns.js';
import {
  ADVERBS,
  BABY,
  CLAUSE_END,
  matchDenial,
  matchPrecaution,
  NOT,
  POSSESSIVE,
} from './common.js';

const SIX_HOURS_OR_MORE = joinPhrases(`
  ([6-9]|[1-9]\\d|six|seven|eight|nine|ten|eleven|twelve)(\\.\\d)? hours, (for|in) hours, all day,
  today, since (\\S+ ){0,2}(yesterday|last night|morning|breakfast|midnight|lunch*),
  (a|\\d|two|whole) days?`);

const WET_DIAPER = '(wet (diaper|ones?)|wets|pee|wet (a|her|his) diaper|wetting)';

const SHORTAGE = joinPhrases(`
  no, not, without, zero, fewer, less, (very|so|too) (few|little), barely, hardly, half, low,
  stopped, reduc*, decreas*, drop*, down to`);
const ONLY_A_FEW =
  '(only|just) (\\w+ )?([1-3]|one|two|three|a couple|once|twice)(?! (days?|weeks?|months?) old)';

export const DEHYDRATION = {
  signs: `
    (?<!(than|least|to|or) )([0-3]|one|two|three) wet diaper (in (the \\w+ )?(\\d\\d hours|a day)|all day|since yesterday|(a|per) day),
    (1|one|last) (wet diaper|pee) ~ (${SIX_HOURS_OR_MORE}|yesterday|last night),
    (diaper ~ dry|dry diaper|been dry|nothing in ${POSSESSIVE} diaper) ~ ${SIX_HOURS_OR_MORE},
    dry since, diaper ~ (drier|(bone|still|staying) dry|(much|way|are|lot) (lighter|dryer)),
    diaper (have|has) (all )?been dry${CLAUSE_END}, dry diaper (in a row|again),
    (another|[2-9]|two|three|four) dry diaper, sunken eyes, eyes ~ sunken,
    (no|without) tears ~ (dry|sunken), dry (mouth|lips) ~ no tears, dark (\\w+ )?pee,
    pee ~ (dark|brown|orange), (crystals|brick dust) ~ diaper`,
  keywords: `
    dehydrat*, (${SHORTAGE}|${ONLY_A_FEW}) ~ ${WET_DIAPER},
    ${WET_DIAPER} ~ (${SHORTAGE}|${ONLY_A_FEW}),
    (not|less|barely|hardly) (as |very |getting )?wet,
    only (\\w+ )?(wet|pee) (once|twice|[123] times), ${SIX_HOURS_OR_MORE} since ~ ${WET_DIAPER}`,
  exceptions: `
    ${matchDenial('dehydrat*')}, ${matchPrecaution('dehydrat*')}, what (does|do) (a )?dehydrat*,
    (?<!not (\\w+ )?)(plenty of|lots of|loads of|normal|good|regular|heavy|how many|every) ${WET_DIAPER},
    ${WET_DIAPER} (are |is |seem )?(fine|normal|ok|good|on me|through|everywhere|at night|overnight),
    ${SHORTAGE} (had )?(a |any )?(sure|know|mind|like|track*|count*|log*|wak*|sleep*|nap*|poop|dirty|fever|rash|leak*|hungry),
    not wet (or|not|and not), (?<=(hungry|tired|fed) (\\w+ ){0,3})not wet`,
};

const FEED =
  '(feed|feeding|fed|eat|eating|eaten|ate|drink|drinking|drunk|nurse|nursing|nursed|breastfeed(ing)?|suck|sucking|tak* (her |his |any )?(milk|feeds)|tak* any bottles)';
const REFUSES =
  '(not|wont|cant|refus*( to)?|stopped|barely|hardly|not want(ing)? to|(no|not|lost|losing) interest(ed)? in|(un|dis)interested in|not keen (on|to)|reluctant to|unwilling to)';

const FEEDING_HABIT = joinPhrases(`
  unless, when(ever)?, while, without, until, if, because, from,
  on (the|one|my|a|demand|schedule), out of, with (a|the|my|her|his|me|dad),
  for (long|very long|me|dad|the (sitter|nanny)), to sleep, enough, every, all (of|her|his|the),
  (the|a) (whole|full), as (long|often|frequently), at (?!all)\\w+,
  (in|during) (the|public|one|a (sling|carrier)), overnight, before,
  ((for|in) )?([1-5]|an|two|three|four|five)(\\.\\d)? hours, (for|in) \\w+ minutes, yet,
  (him|her)self,
  (${POSSESSIVE} |any |a )?(solid*|pur[e]+s?|foods?|veg*|fruit|meat|lumps|cereal|broccoli|water|dinner|lunch|breakfast|thumb|pacifier|dummy)`);

export const POOR_FEEDING = {
  signs: `
    ${REFUSES} (${FEED}|latch*|had (a|any) (\\w+ )?(feed|milk|bottle)|had anything|(tak*|touch*) (a |any |the |her |his )?(milk|bottle|breast)) ~ ${SIX_HOURS_OR_MORE}(?<!solids? (\\S+ ){0,4}\\S+),
    (refus*|miss*|skipp*|reject*) (\\w+ ){0,2}(all|every|any|[2-9]|two|three|four|several|both breast and) (of )?(her |his |the )?(feeds?|feedings?|bottles?|milk),
    poor(ly)? feeding, (feeding|eating|nursing) ${ADVERBS}(poorly|badly), weak suck*,
    off (her|his|their) (feeds|milk),
    (barely|hardly) (tak*|had|touched) (anything|(a|any|her|his|the) (milk|feeds?|bottles?|formula|drop)),
    (half|third|quarter) (of )?(her|his|the|their) (usual|normal),
    (feeding|eating|drinking|taking) (much|way|far|a lot) less,
    ${NOT} (wake|waking) (up )?(to|for) (a |her |his )?(${FEED}|feeds)${CLAUSE_END},
    only (had|taken|took|drank|drunk|eaten|ate|managed|fed|nursed) (about )?(a (few|couple of|tiny|little) \\w+|[1-6] (oz|ounces?)|\\d\\d ml|once|twice|(one|two|1|2) (\\w+ )?(feeds?|bottles?)) (all day|today|since|in \\d\\d hours),
    ${REFUSES} (latch|nurse|breastfeed|the breast|breast) (or|and) (take )?(a |the )?bottle,
    nothing (to (eat|drink) )?since,
    (tak*|drink*|eat*|had|having) (less than|under) (half|a third),
    ${REFUSES} (her |his |any |the )?milk${CLAUSE_END},
    last (\\w+ )?(feed|fed|ate|bottle) ~ (yesterday|([89]|[1-9]\\d) hours ago),
    (nothing|anything) to (eat|drink) ~ ${SIX_HOURS_OR_MORE},
    no (milk|feeds?|fluids) (for|in) ~ hours and,
    (turn* away from|push* away|sleep* through|slept through) (every|all (her|his)|(the |her |his )?last \\w+) (feeds?|bottles?),
    cant get ${BABY} to (${FEED}|take) (anything|at all|any milk),
    cant get ${BABY} to ${FEED}${CLAUSE_END},
    half (of )?(what|as much as|the amount) ~ (usual*|normal*),
    ${REFUSES} ~~ the last ([3-9]|three|four|few) feeds,
    (refus*|reject*|not interested in|no interest in|not want*|wont (have|touch)) (${POSSESSIVE} |any )?(milk|breast|boob|bottles?|feeds?|formula) ~ ${SIX_HOURS_OR_MORE},
    (feeding|feeds|appetite|intake) (has |have |is |are )${ADVERBS}(dropped off|plummeted|poor|terrible|way down|gone|stopped|halved),
    no appetite, (two|few|couple of) (sucks|sips) ~ (stop*|giv* up) ~~ ${SIX_HOURS_OR_MORE}`,
  keywords: `
    ${REFUSES} ${ADVERBS}${FEED}, not had (a|any) (feed|bottle|milk) ~~ (wont|refus*),
    giv* up ~ ${SIX_HOURS_OR_MORE}(?<=(breast|bottle|feed*) (\\S+ ){1,9}\\S+),
    refus* (her |his )?(feeds|milk)${CLAUSE_END}, ${NOT} tak* (any fluids|anything),
    (${FEED}|tak*|took|drank) (much |way |far |a lot )?(very little|so little|too little|(next to |almost )?nothing|hardly any*|barely any*|less than (usual|normal)),
    ${SIX_HOURS_OR_MORE} without (a |any )?(${FEED}|milk|bottle),
    ${REFUSES} tak* (her|his) bottles,
    (skipping|missing|missed|refusing|refused|refuses|not want) (her |his |any )?(feeds|feedings|milk),
    cant get (any )?(milk|anything) in(to)?, no (feeds?|milk) (since|all day|today),
    (push*|turn*) ~ away ~ ${SIX_HOURS_OR_MORE}(?<=(breast|bottle) (\\S+ ){1,9}\\S+),
    ${REFUSES} tak* (the |a )?(breast|bottle) (and|or) (the |a )?(breast|bottle),
    (feeding|feeds) (has|have) been ${ADVERBS}(poor|terrible|awful|bad)`,
  exceptions: `
    (i|we|i am|we are|i have|am i) ${REFUSES} ${FEED},
    (when|while|if) (she|he|baby) is not ${FEED},
    ${REFUSES} ${ADVERBS}${FEED} (much |well |as much |as well )?${FEEDING_HABIT},
    (should i|to|or|rather|about|for|by|of) not ${FEED},
    (slept|sleeps?|sleeping|can ${BABY} go) (for )?${SIX_HOURS_OR_MORE}, nothing but`,
};
