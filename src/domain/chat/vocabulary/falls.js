import { joinPhrases } from '../phrasePatterns.js';
import { BABY, CAREGIVER, CLAUSE_END, POSSESSIVE, WORRIED_ABOUT } from './common.js';

const FALL = '(fall|falls|falling|fell|fallen|falled)';
const DEPARTURE = joinPhrases(`
  roll(s|ed|ing)?, slid, slip(s|ped|t)?, flipped, crawled, dived, dove, climbed, tipped, launched,
  threw, flung, wriggled, wiggled, squirmed, kicked, pushed, toppled, scooted, jumped, leapt,
  lunged, lurched, bounced, flew, flying, pitched, dropped`);
const HEIGHT = joinPhrases(`
  bed, sofa, couch, settee, lounge, stairs, steps, table, counter*, worktop, bench, chang*, crib,
  cot, cradle, (high ?)?chair, pram, stroller, buggy, swing, window, balcony, trolley, cart`);
const GROUND = `
  floor*, ground, tiles?, concrete, pavement, sidewalk, footpath, driveway, carpet, rug, hardwood`;
const THING_THAT_FALLS = joinPhrases(`
  cord, stump, clamp, hair, scabs?, flakes, pacifier, dummy, paci, binky, soother, socks?, hat,
  mittens?, diaper, blanket, bottle, toys?, spoon, food, shield, nipple, supply, weight, routine,
  schedule, naps?, bedtime, sleep, night, output, feeds?, intake, temperature, birthday, latch,
  clocks, monitor`);
const ROUTINE = joinPhrases(`
  naps?, feeds?, feedings?, bottles?, pump*, sessions?, swaddle, pacifier, dummy, paci, binky,
  soother, toys?, spoon, (per)?centiles?, weight, bedtime, ounces?, oz, milk, formula`);

const SAFE_TO_LEAVE =
  '(swaddle|blankets?|covers|socks?|breast|boob|nipple|latch|play ?mat|diaper|sleep|back|front|side|tummy|belly|stomach)';

export const FALLS = {
  keywords: `
    ${FALL}, tumbl(e|ed|ing), face ?plant*, nose ?dived, head ?first, thud,
    (was|got|been|accidentally) dropped,
    (dropp(ed|ing)|i drop) (${BABY}|my \\d+)(?! (${ROUTINE}|off))(?! \\w+ ${ROUTINE}\\b),
    ${CAREGIVER} (just )?dropped \\w+(${CLAUSE_END}| on| down),
    lost (my |his |her )?(grip|hold|footing),
    ${DEPARTURE} (right |straight |backwards |her |him |herself |himself )?(off?|out of|from|down|through) (of )?(the|a|our|my|her|his|\\w+s) (?!${SAFE_TO_LEAVE})\\w+,
    (${DEPARTURE}|come|came|went|gone|took a \\w+|\\w+ed (her|him)) (off|out|over the (side|edge) of|down) (${POSSESSIVE} |a flight of |a few |\\w+ )?${HEIGHT},
    (rolled|slid|wriggled) off${CLAUSE_END}, overturned, gave way,
    (toppled|tipped|flipped|knocked) (${BABY} )?over(?<!(she|he|baby) flipped over),
    (knocked|tipped|pulled|went) ~ over with ${BABY},
    (buggy|pram|stroller|pushchair|chair|bouncer|bassinet|basket|seat) ~ (toppled|went over)(?! (a|the|some)),
    (car|traffic|road|bike|scooter) (accident|crash|wreck|collision), in an? (accident|crash),
    rear ended, (we|car) (just )?crashed(?! (out|on|at|early)\\b), crashed the car, hit by`,
  closeConcepts: [
    [GROUND, `hit, land(ed|ing), ended up, found ${BABY}, (?<!roll\\w+ )onto, smack*, crash*`],
    [GROUND, '(he|she|baby) (\\w+ )?(slid|slipped|dropped|toppled) (down )?(to|on)'],
    [
      'tripped, slipped, stumbled',
      'holding, carrying, wearing, both, with (the baby|her|him|baby)',
    ],
    ['let go', '(carry*|lift*|pick*) (her|him|the baby|baby)'],
    [
      'dropped, landed, toppled, tipped, came down, crashed',
      `(on|onto|on top of) (him|(the |my )?baby|her${CLAUSE_END})`,
    ],
  ],
  exceptions: `
    ${FALL} (back |straight |fast |right |sound |deeply )?(asleep|a sleep|to sleep|sleep|apart|behind|in love|short|within|between|below|due),
    ${FALL} (in|into|out of) (a |an |the |her |his |our )?(\\w+ ){0,3}(routine|pattern|habit|rhythm|sleep|schedule|range|sync|trap),
    ${THING_THAT_FALLS} ((is|are|has|have|had|not|just|keeps?|always|finally|still|will|should|to|going|start*|\\w+ly) )*(${FALL}|(was |got )dropped|slip*|slid|rolled),
    (${FALL}|slip*|slid) off (the |my |her |his )?(breast|boob|nipple|latch|growth|curve|schedule|wagon),
    (this|next|in the|in|for|last) fall, fall (time|weather|clothes|season|back), tumble dr*,
    dropped (${ROUTINE}|it|one|dairy), falls over (when|while) (sit*|learn*), is a car crash,
    (lifted|picked|moved|carried) (her|him) (off|out|down),
    ${WORRIED_ABOUT} (falling|rolling|dropping),
    dropp(ed|ing) ${BABY} (at|to|with|round|down to) (?!the (top|bottom|floor|ground))\\w+,
    hit by (the |a )?(\\w+ ){0,2}(regression|spurt|leap)`,
};

const HEAD = '(?<!my )(head|forehead|skull|face|temple|soft spot|noggin)';
const IMPACT = `
  hit, bang(ed)?, bumped, knock(ed)?, smacked, (hitting|banging) (her|his)(?= head (on|against)),
  bashed, whack(ed)?, bonk(ed)?, cracked, smashed, struck, slammed, kicked, elbowed, clonked,
  clipped, snapped, whipped, injur*, trauma, blow, (walked|ran) into,
  (threw|thrown|chucked|swung) ~ at, (fell|fallen|dropped|landed|toppled) ~ on(to)?`;

export const HEAD_INJURY = {
  keywords: `concuss*, goose egg, head bump, bump (to|on) (the|her|his) head`,
  closeConcepts: [
    [HEAD, `${IMPACT}, dent*, fractur*, egg, big (lump|bump), swelling, wound`],
    ['pupils?', 'bigger, larger, smaller, different, uneven, unequal, dilated, huge, pin*'],
    ['fluid, liquid', '(from|out of) ~ ears?'],
  ],
  exceptions: `
    (fell|fallen) (back )?asleep,
    (hit|bumped|bonked) (her|his) head on my (shoulder|chest|chin|collarbone),
    (hit|kicked|smacked) (me|my|(her|him)self)`,
};
