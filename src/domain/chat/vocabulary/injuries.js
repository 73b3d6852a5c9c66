import { joinPhrases } from '../phrasePatterns.js';
import {
  ADVERBS,
  BABY,
  CLAUSE_END,
  matchDenial,
  matchPrecaution,
  NAME,
  NOT,
  POSSESSIVE,
} from './common.js';

const FALL = '(fall|falls|falling|fell|fel|fallen)';
const DROP = '(drop|drops|dropped|dropping)';
const HEAD = '(head|forehead|skull|face|temple|soft spot)';
const HIT = joinPhrases(`
  hit*, bang*, bump(ed|s|ing), knock*, smack*, bash*, whack*, bonk*, crack(ed)?, smash*, struck,
  slam*, kick(ed)?`);
const THING_THAT_FALLS = joinPhrases(`
  cord, stump, clamp, hair, scabs?, flakes, pacifier, dummy, paci, binky, soother, socks?, hat,
  mittens?, diaper, blanket, bottle, toys?, spoon, food, shield, nipple, supply, weight, routine,
  schedule, naps?, bedtime, sleep, night, output, feeds?, intake, temperature, birthday, latch,
  clocks`);
const ROUTINE = joinPhrases(`
  naps?, feeds?, feedings?, bottles?, pump*, sessions?, swaddle, pacifier, dummy, paci, binky,
  soother, toys?, spoon, (per)?centiles?, weight, bedtime, ounces?, oz, milk, formula`);

const SAFE_TO_LEAVE =
  '(swaddle|blankets?|covers|socks?|breast|boob|nipple|latch|play ?mat|diaper|sleep|back|front|side|tummy|belly|stomach)';

export const FALLS = {
  signs: `
    ${HIT} (${POSSESSIVE}|the (back|side|top) of ${POSSESSIVE}) (little )?${HEAD} (on|against|off|hard|into|really)(?! my (shoulder|chest|chin|collarbone)),
    (hit|banged|bumped|knocked|smacked|bashed|whacked|bonked|cracked|smashed|struck|kicked) ~ ${HEAD},
    ${HEAD} (got |was |just )?(hit|banged|bumped|knocked|smacked|slammed|snapped|whipped),
    head (injury|trauma|bump|wound), (blow|bang|knock|bump) (to|on) (the|her|his) head, concuss*,
    goose egg, skull ~ (fractur*|dent*),
    (${FALL}|${DROP}|landed|toppled|tipped) (\\w+ ){0,3}(on|onto|on top of) (${POSSESSIVE} ${HEAD}|him|the baby|my baby|baby|her${CLAUSE_END})(?<!asleep on (\\w+ )?\\w+),
    (slip*|slid|wriggled|squirmed|jumped|launched*) ~ (out of|from|off|through) (my|his|her|\\w+s) (arms?|hands|lap|grip|chest|knee),
    (hit|landed on|found ${BABY} on|ended up on) the (\\w+ )?(floor|ground|tiles?|concrete|pavement),
    (car|traffic|road|bike) (accident|crash|wreck|collision), in an? (accident|crash), rear ended,
    (we|car) (just )?crashed(?! (out|on|at|early)\\b), crashed the car,
    (threw|thrown|chucked|swung) ~ at ~ ${HEAD},
    (come|came|went|gone|flying|dropped) (off|over the (side|edge) of|down) ${POSSESSIVE} (bed|sofa|couch|settee|stairs|steps|table|counter|changing*|crib|cot),
    pupils? ~ (bigger|larger|smaller|different|uneven|unequal|dilated),
    (uneven|unequal|dilated) pupils, (fluid|liquid) ~ (from|out of) ~ ears?,
    (dent|egg|big (lump|bump)|swelling) (in|on) ${POSSESSIVE} ${HEAD}, head ?first,
    (buggy|pram|stroller|pushchair|bouncer|high ?chair|bassinet|basket|seat) ~ (went over|overturned|toppled|gave way)`,
  keywords: `
    ${FALL}, dropp(ed|ing) (${BABY}|my \\d+)(?! (${ROUTINE}|off))(?! \\w+ ${ROUTINE}\\b),
    (was|got|been|accidentally) dropped,
    (i|husband|wife|partner|dad|toddler|brother|sister) (just )?dropped \\w+(${CLAUSE_END}| on| down),
    (roll(s|ed|ing)?|slid|slipped|flipped|crawled|dived|dove|climbed|tipped|launched|threw|flung|wriggled|wiggled|squirmed|kicked|pushed|toppled|scooted) (right |${BABY} |herself |himself )?(off|out of|from|down) (of )?(the|a|our|my|her|his) (?!${SAFE_TO_LEAVE})\\w+,
    (rolled|slid|wriggled) off${CLAUSE_END}, (knocked|tipped|pulled) ~ over with ${BABY},
    (walked|ran) into ~ with ${POSSESSIVE} head, tumbl(e|ed),
    (toppled|tipped|flipped|knocked) (${BABY} )?over(?<!(she|he|baby) flipped over), face ?plant*,
    (tripped|slipped) ~ (holding|carrying|with (the baby|her|him|baby))`,
  exceptions: `
    ${FALL} (back |straight |fast |right |sound |deeply )?(asleep|a sleep|aslep|to sleep|sleep|apart|behind|in love|short|within|between|below|due),
    ${FALL} (in|into|out of) (a |an |the |her |his |our )?(\\w+ ){0,2}(routine|pattern|habit|rhythm|sleep|schedule|range|sync),
    ${THING_THAT_FALLS} ((is|are|has|have|had|not|just|keeps?|always|finally|still|will|should|to|going|start*|usually|\\w+ly) )*(${FALL}|(was |got )dropped|slipped|slid|rolled),
    (${FALL}|slipped|slid) off (the |my |her |his )?(breast|boob|nipple|latch|growth|curve|schedule|wagon),
    (this|next|in the|in|for|last) fall, dropped (${ROUTINE}|it|one|dairy), tumble dr*,
    ${matchDenial(FALL)}, falls over (when|while) (sit*|learn*),
    ${matchPrecaution('falls?|falling|roll|rolling|dropping')},
    (worr*|nervous|anxious|scared|afraid|terrified|fear) (of|about) (${BABY} )?(falling|rolling|dropping),
    dropp(ed|ing) ${BABY} (at|to|with|round|down to) (?!the (top|bottom))\\w+,
    fall (time|weather|clothes|season|back)`,
};

const HOT_THING = joinPhrases(`
  (hot|boiling|scalding) (\\w+ )?(water|drink|oil|soup|pan|milk|wax), coffee, tea, kettle, iron,
  straighteners?, curling \\w+, oven, stove, hob, radiator, heater, fireplace, fire, candle,
  cigarette`);

export const BURNS = {
  signs: `
    (spil*|splash*|pour*|tipped|knocked|pulled|dropped) ~ ${HOT_THING} ~ (on|onto|over) (${BABY}|his|herself|himself),
    ${HOT_THING} ~ (spil*|splash*|went|landed|got|burst|leaked) (all )?(on|onto|over|${BABY}|his),
    (touched|grabbed) ~ ${HOT_THING}, ${HOT_THING} touched,
    (inhaled|breathed in) ~ (smoke|fumes|gas|powder|water), smoke inhalation, carbon monoxide,
    gas leak, heat ?stroke, (left|locked|forgot) ~ in (a|the) (hot )?car(?! ?seat), electrocut*,
    electric* shock, (finger|fingers|key) in ~ (socket|outlet),
    (hot|boiling|sun) ~~ (blister*|skin ~ (peeling|coming off)),
    (co|monoxide|smoke|gas) (alarm|detector) ~ (off|beep*|sound*), smell gas,
    (house|kitchen|room) is on fire, (bit|chewed) ~ (cable|wire|charger)`,
  keywords: 'burn, burns, burnt, burned, scald*, sunburn*',
  exceptions: `
    burn(t|ed|s)? (out|off|through|calories|\\w+ calories),
    ${matchPrecaution('burns?|scald*|sunburn*')},
    (nipples?|breasts?|my eyes|breastfeeding) burns?, burn (a )?(candles?|incense)`,
};

export const DROWNING = {
  signs: `
    (slip*|slid|went|was|been|sank|dunked) ~ (under ?water|under the (bath ?)?(water|surface)|under in the),
    (face|head) ~ (under|in the (bath ?)?water|underwater)(?<=water),
    face down in the (bath*|tub|pool|pond), found ~ in the (pool|pond|bucket),
    (bath|tub|pool) ~~ (was|went|slipped|slid|gone) under`,
  keywords: 'drown*, submerged',
  exceptions: `
    (i am|we are|i feel like i am) drowning, drown* (out|in (laundry|milk|advice|diaper)),
    ${matchPrecaution('drown*')}, be (fully )?submerged`,
};

const BODY_PART = '(arm|leg|wrist|ankle|elbow|shoulder|finger|toe|bone|collarbone|neck|hand|foot)';

export const WOUNDS = {
  signs: `
    (shook|shaked|shaken|threw|thrown|slapped|smacked|punched|hit) (the baby|my baby|our baby|baby|him|my (son|daughter|newborn|\\d+)),
    (i|he|she|husband|wife|partner|boyfriend|dad|mom|mum|someone|sitter|babysitter|nanny) (\\w+ ){0,2}(shook|shaked|shaken|slapped|punched) her(?! (bottle|formula|milk|rattle|head|toy)),
    (i|husband|wife|partner|boyfriend|someone) (just |have )?(threw|hit|smacked|hurt) (her|him)(${CLAUSE_END}| on| onto| down| hard| when),
    (was|been|got|being) shaken, shaken baby,
    (dog|cat|snake|spider|rat|animal|puppy|bat) ~ (bit|bite|bitten|attacked|mauled),
    (bitten|attacked) by, stung (by|${BABY}),
    (stepped|stood|sat|trod|knelt|jumped) on (the baby|my baby|baby|him|her${CLAUSE_END}|${POSSESSIVE} (chest|tummy|stomach|${HEAD}|${BODY_PART})),
    (broke|broken|fractured|dislocated|crushed|trapped) (${POSSESSIVE} |an? )?${BODY_PART},
    (deep|gaping|bad) (cut|wound|gash),
    ${BODY_PART} ~ (broken|dislocated|deformed|(odd|funny|weird|wrong) (angle|way)|hanging|bent funny|popped|in the (car )?door),
    (hair|thread) ~ a?round ~ (toe|finger|penis),
    (was|been|got|being) ${ADVERBS}(rough|violent) with,
    (yanked|squeezed|grabbed|slammed) ${BABY} ~ (hard|roughly|anger),
    (partner|husband|boyfriend|wife|ex|dad|father) (is |has |just |keeps )?(hit*|hurt*|beat*|threaten*|abus*) (me|us|${BABY}),
    (partner|husband|boyfriend|wife|ex) is (being )?(violent|abusive),
    ${NOT} (use|using) ~ (arm|leg), sliced, stitches in (her|his),
    (put|set|plonked|dumped|tossed) ${BABY} (down|in|on|into|onto) ~ (hard|roughly|forcefully),
    (shook|shaked|shaken) ${NAME}`,
  keywords: 'blood, bloody, bleed*, bled, bruis*',
  exceptions: `
    ${matchDenial('blood|bleed*|bruis*')}, blood (tests?|type|group|spot|sugar|pressure|work),
    cord blood, nipples? ((is|are|and|so|sore|cracked|keep|started) )*(bleed*|bruised),
    bleeding nipples?,
    bloody (hell|tired|exhausted|knackered|hard|nightmare|awful|thing|night|hours|time)`,
};

const AIRWAY = '(lips?|tongue|throat|face|mouth|eyes|eyelids)';
const SWELLING = '(swollen|swell*|puff(ed|ing)|puffy|ballooned|is huge|(blown|blew|blowing) up)';

export const ALLERGIC_REACTION = {
  keywords: `
    ${AIRWAY} ~ ${SWELLING}, ${SWELLING} ~ ${AIRWAY}, anaphyla*, epi ?pen, hives, welts,
    allergic reaction, (having|had) a (bad |severe )?reaction`,
  exceptions: `
    ${matchDenial('hives|swelling|allergic reaction')},
    ${matchPrecaution('allergic reaction|anaphyla*')},
    (watch*|look*) (out )?for an allergic reaction, (does|would) an allergic reaction look`,
};
