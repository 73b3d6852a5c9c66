import { joinPhrases } from '../phrasePatterns.js';
import { ADVERBS, BABY, matchDenial, NOT } from './common.js';

const CRY = '(cry|cries|crying|cried|scream*|shriek*|wail*|screech*|howl*)';
const ABNORMAL =
  '(weak*|feeble|faint|high ?pitch*|shrill|piercing|cat like|moaning|strange|weird|odd|abnormal|unusual)';
const FOR_HOURS =
  '(([2-9]|\\d\\d|two|three|four|five|six|several|for) hours|all (day|night) (and|nothing))';
const ROUTINE_TRIGGER = joinPhrases(`
  when(ever)? (i|we|put), unless, every (evening|time),
  (in|during) (the|her|his) (evenings?|car*|bath|crib|cot|stroller|pram|bassinet),
  at (bed|nap|bath) ?time, during (tummy time|diaper|bath*), before (bed|naps?|sleep)`);

export const ABNORMAL_CRY = {
  keywords: `
    ${ABNORMAL} (\\w+ ){0,2}(${CRY}|whimper*), ${CRY} ~ ${ABNORMAL},
    ${CRY} ~ like a (kitten|cat|siren),
    ${CRY} (has |sounds |is |seems )${ADVERBS}(changed|different(?! (when|for|depending))|wrong|off|not normal),
    ${CRY} ~~ (feeble|faint|weak*|shrill|high ?pitch*|(very|really|so) high|higher than|(like|of|just) a (moan|whimper|squeak)|never heard|not (sound )?like (her|his) (usual|normal)),
    ${CRY} ~ in (agony|(severe|terrible) pain), (only|just|barely) (whimper*|moan*),
    ${CRY} is (barely|hardly), (barely|hardly|cant) cry,
    ${CRY} (\\w+ ){0,6}in pain ~ ${FOR_HOURS}`,
  exceptions: `${matchDenial(ABNORMAL)}, is (it|that|this) (weird|strange|odd|unusual|abnormal)`,
};

export const INCONSOLABLE_CRY = {
  keywords: `
    [iu]nconsolabl*, (wont|not|cant|hardly|(hard|difficult|impossible) to) (consol*|comforted),
    (wont|not|cant) stop(ped|ping)? ${CRY},
    ${CRY} (non ?stop|uncontrollabl*|hysterical*|continuous*|without (stopping|a break)),
    (non ?stop|constant|continuous|relentless) ${CRY},
    (crying|screaming|cried|screamed|shrieking|wailing|screeching|howling|hysterical|distraught|frantic) ~ ${FOR_HOURS},
    ${FOR_HOURS} (of |straight )(\\w+ )?${CRY},
    ${CRY} ~~ nothing ~ (work*|help*|calm*|sooth*|settl*|stop*), in agony,
    nothing ~ (calm*|sooth*|consol*|settles|stops( the)?) (${BABY}|${CRY}),
    (crying|screaming) (and )?(she |he |it )?wont stop,
    ${CRY} ~ cant (calm|soothe|settle|comfort), ${CRY} ~ continuous,
    cant (soothed|calmed|settled), ${CRY} ~~ cant stop it,
    never ${CRY} (like th*|this (much|long|hard)),
    ${NOT} (comfort|calm|soothe) ~~ (at all|no matter|whatever|tried everything|${FOR_HOURS})`,
  exceptions: `
    (wont|not) stop ${CRY} ${ROUTINE_TRIGGER}, i cant stop crying, ${matchDenial('inconsolabl*')},
    (every|after|slept|sleeps) (for )?\\w+ hours, \\w+ hours (ago|after|later), i am in agony`,
};
