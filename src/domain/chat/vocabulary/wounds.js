import { ADVERBS, BABY, CAREGIVER, CLAUSE_END, NAME, NOT, POSSESSIVE, UNUSUAL } from './common.js';

const BONE = `(?<!my )(arm|leg|wrist|ankle|elbow|knee|shoulder|fingers?|thumb|toes?|bone|collarbone|neck|hand|foot)`;
const DAMAGED = `
  broke, broken, fractur*, dislocat*, crushed, trapped, jammed, shut, slammed, snapped, deformed,
  crooked, wonky, popped, hanging, ${UNUSUAL} (angle|way), (looks?|is) bent, bent ${UNUSUAL},
  in the (car )?(door|hinge), severed`;

export const WOUNDS = {
  keywords: `
    blood, bloody, nosebleeds?, bleed*, bled, ha?emorrhag*, bruis*, gash*, sliced, stabbed,
    split (open|(her|his) \\w+), (deep|gaping|bad|big|open) (cut|wound), stitches in (her|his),
    bitten, attacked, mauled, stung, snake ?bite, (cut|took|chopped) ~~ (finger|toe) ~ off,
    ${NOT} (use|using) ~ (arm|leg),
    (stepped|stood|sat|trod|knelt|jumped) on ((the |my )?baby|him|her${CLAUSE_END}|${POSSESSIVE} (chest|tummy|stomach|head|face|${BONE}))`,
  closeConcepts: [
    [BONE, DAMAGED],
    [
      'dog, cat, snake, spider, rat, animal, puppy, bat, monkey',
      '(?<!a )bit, bite, clawed, went for',
    ],
    ['hair, thread', 'toes?, fingers?, penis', 'a?round, tourniquet'],
  ],
  exceptions: `
    blood (tests?|type|group|spot|sugar|pressure|work), cord blood, bleeding nipples?,
    nipples? ((is|are|and|so|sore|cracked|keep|started) )*(bleed*|bruised), bitten (me|my),
    bloody (hell|tired|exhausted|knackered|hard|nightmare|awful|thing|night|hours|time|dummy|sleep|nap*),
    split (her|his) (feeds?|bottles?|naps?|nights?), sliced (banana|apple|bread|grapes|fruit)`,
};

const PARTNER = '(partner|husband|boyfriend|wife|girlfriend|ex|dad|father)';

export const ABUSE = {
  keywords: `
    (shook|shaked|shaken) ${NAME}, (was|been|got|being) shaken,
    (shook|shaked|shaken|threw|thrown|slapped|smacked|punched|hit) ((the |my |our )?baby|him|my (son|daughter|newborn|\\d+)),
    (${CAREGIVER}|he|she) (\\w+ ){0,2}(shook|shaked|shaken|slapped|punched) her(?! (bottle|formula|milk|rattle|head|toy)),
    ${CAREGIVER} (just |have )?(threw|hit|smacked|hurt|spanked) (her|him)(${CLAUSE_END}| on| onto| down| hard| when),
    (was|been|got|being) ${ADVERBS}(rough|violent) with,
    gave ${BABY} a (\\w+ )?(shake|slap|smack),
    ${PARTNER} (is |has |just |keeps )?(hit*|hurt*|beat*|threaten*|abus*) (me|us|${BABY}),
    ${PARTNER} is (being )?(violent|abusive|drunk|high),
    (scared|afraid|frightened|terrified) of my ${PARTNER}`,
  closeConcepts: [
    [
      `(yanked|squeezed|grabbed|gripped|slammed|jerked|jiggled|plonked|dumped|tossed) (her|him|the baby),
       (put|set) (her|him|the baby) (down|in|on|into|onto)`,
      'hard, roughly, forcefully, too tight*, anger, frustration, temper',
    ],
  ],
};
