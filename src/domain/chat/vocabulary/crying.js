import { joinPhrases } from '../phrasePatterns.js';
import { ADVERBS, BABY, NOT, UNUSUAL } from './common.js';

const CRY = '(cry|cries|crying|cried|scream*|shriek*|wail*|screech*|howl*|bawl*|roar*)';
const ABNORMAL_SOUND = `
  weak*, feeble, faint*, high(er)? ?pitch*, shrill*, piercing, (very|really|so) high, higher than,
  no (power|strength|energy|sound|voice), cat like, like an? (kitten|cat|siren|animal|seagull),
  (like|of|just) a (\\w+ )?(moan|whimper|squeak|whisper), of pain, mew*, never heard,
  blood ?curdling, not (sound )?(like )?(her|his) (usual|normal), (barely|hardly) (audible|hear)`;

export const ABNORMAL_CRY = {
  keywords: `
    (only|just|barely) (whimper*|moan*), (barely|hardly|cant) cry, ${CRY} is (barely|hardly),
    ${CRY} (has |sounds |is |seems )(gone |become )?${ADVERBS}(changed|different|off|thin|soft|tiny),
    ${UNUSUAL} (\\w+ ){0,2}${CRY}, ${CRY} ~ ${UNUSUAL}, in (agony|(severe|terrible|extreme) pain)`,
  distantConcepts: [[`(not )?${CRY}, whimper*`, ABNORMAL_SOUND]],
  exceptions: `
    is (it|that|this) ${UNUSUAL}, different (when|for|depending), i (am in agony|feel ${UNUSUAL}),
    (doing|do|did|what is) (\\w+ )?wrong, i (\\w+ )?${CRY}`,
};

const FOR_HOURS = `
  ([2-9]|\\d\\d|two|three|four|five|six|seven|several|many|for) (straight |solid )?hours,
  all (day|night|morning|afternoon|evening) (and|nothing),
  (since|from) (this |last )?(morning|lunch*|noon|night|yesterday|\\d+)`;
const CALM = '(calm*|sooth*|consol*|comfort*|settl*)';
const ROUTINE_TRIGGER = joinPhrases(`
  when(ever)? (i|we|put), unless, every (evening|time), at (bed|nap|bath) ?time,
  (in|during) (the|her|his) (evenings?|car*|bath|crib|cot|stroller|pram|bassinet),
  during (tummy time|diaper|bath*), before (bed|naps?|sleep)`);

export const INCONSOLABLE_CRY = {
  keywords: `
    [iu]nconsolabl*, (wont|not|cant|hardly|(hard|difficult|impossible) to) (consol*|comforted),
    (wont|not|cant) stop(ped|ping)? ${CRY}, cant (soothed|calmed|settled),
    ${CRY} (non ?stop|uncontrollabl*|hysterical*|continuous*|without stop*), ${CRY} ~ cant ${CALM},
    nothing ~ (calm*|sooth*|consol*|comfort*|settles|stops( the)?) (${BABY}|${CRY}),
    never ${CRY} (like th*|this (much|long|hard))`,
  closeConcepts: [
    [
      'crying, cried, scream(ing|ed), shrieking, wailing, screeching, howling, bawling, roaring, yelling, beside (her|him)self, hysterical, distraught, frantic',
      `${FOR_HOURS}, non ?stop, uncontrollabl*, hysterical*, continuous*, relentless*, constant,
       without (stop*|a break), (wont|not) stop*, cant ${CALM}`,
    ],
  ],
  distantConcepts: [
    [CRY, `nothing ~ (work*|help*|stop*|${CALM}), cant stop it, no matter what, whatever (i|we)`],
    [`${NOT} (comfort|calm|soothe)`, `at all, no matter, whatever, tried everything, ${FOR_HOURS}`],
    ['in pain', CRY, FOR_HOURS],
  ],
  exceptions: `
    (wont|not) stop ${CRY} ${ROUTINE_TRIGGER}, i cant stop crying,
    (every|after|slept|sleeps) (for )?\\w+ hours, \\w+ hours (ago|after|later)`,
};
