import { joinPhrases } from '../phrasePatterns.js';
import {
  ADVERBS,
  BABY,
  BECOMES,
  CLAUSE_END,
  matchDenial,
  matchPrecaution,
  NOT,
  POSSESSIVE,
} from './common.js';

const WAKE = '(wake|waken|awaken|waking|wakeing|woken|a?rouse|rousing|stir|stirring)';
const INABILITY =
  '(cant|hard|harder|difficult*|impossible|struggl*|trouble|tough|ages|forever|fail*)';
const WAKING_ROUTINE = joinPhrases(`
  (at|in the|during the|through the) night, overnight,
  (for|to) (a |her |his |the )?(night*|dream*|midnight|\\d+ (am|pm)), as (often|much|early),
  so (often|much|early), early, until, till, the (other|baby|twin*),
  (her|his|my) (brother|sister|twin|partner|husband|wife|toddler),
  when (she|he) (poop|pee|is wet)`);

export const RESPONSIVENESS = {
  signs: `
    stopped waking( up)?${CLAUSE_END},
    (barely|hardly) (${WAKE}|wakes|conscious|respon*|mov*|react*|open*),
    ${NOT} (wake|waking) (up )?(at all|properly|even|no matter|whatever),
    (lost|losing) consciousness, like a (wet |cooked )?(rag|ragdoll|noodle|doll),
    (if|whether) ${BABY} is (still )?(alive|dead),
    too (sleepy|weak|drowsy) to (feed|eat|nurse|suck|cry|drink|wake),
    too (tired|exhausted) to (suck|cry),
    (baby|she|he) (is |might be |may be |going to |is going to )(dying|dead|die)(?! (to|for|asleep|tired)\\b),
    is (my baby|she|he) (dying|dead|going to die), not conscious, knocked (out cold|unconscious),
    cant (keep|hold) (her|his) (eyes open|head up) (anymore|any more|now|and),
    (very|really|so|too) drowsy(?! but),
    (slump*|flopp(ed|ing|s)|dangl*|dead weight) ~ (pick*|lift*|arms),
    (arms|legs|limbs|body) ~ (hang*|dangl*|flop*|slack) (down|there|loose*|when),
    (tried|even with|even after) ~~ (still|wont|not) (wake|stir|flinch),
    ${NOT} (even )?(flinch|recogni[sz]e me), in and out of consciousness,
    (went|gone) (all )?(slack|soft|loose|heavy),
    (sleep*|slept) (so |much |way |far |a lot )+(more|longer) than (usual|normal) ~~ (${NOT}|hang*|hardly|barely|pale|hot|miss*),
    cant ${ADVERBS}get ${BABY} (going|up${CLAUSE_END}|to stir|to come),
    ${NOT} (stay|keep ${BABY}) awake (at all|even|for more than ~ seconds|today),
    drowsy and (${NOT}|hard|barely|hardly),
    just (sort of |kind of )?(hangs|lies|lays|lying|laying) there(?! (awake|happ*|quiet*|coo*|look*|and (coo*|look*|play*|smil*))),
    nothing ~ (wakes|wake|waking|rouses?|stirs?) ${BABY},
    (tried|trying) ~ to (wake|rouse) ~~ (${NOT}|nothing|no luck|still),
    (not|never) (woken|woke|been awake) ~ (all day|since|\\d\\d hours),
    (she|he|baby) (has|have|is got) no (strength|tone), no (strength|force|tone) in,
    like ~ no bones, (head|arms|legs) ~ flopping, (went|gone) ${ADVERBS}still,
    eyes ~ open ~ (not there|nobody|no one|not see*),
    not (very |as )?(alert|responsive)(${CLAUSE_END}| as usual), (is|feels) all loose,
    get (a|any) (reaction|response), (body|arms|legs|limbs) ${BECOMES} ${ADVERBS}(loose|slack),
    only open* ${POSSESSIVE} eyes for`,
  keywords: `
    (not|wont) ${ADVERBS}${WAKE},
    ${NOT} ${ADVERBS}(respon(d|ding|sive)|react(ing)?|mov(e|ing)|com(e|ing) a?round),
    ${NOT} open* ${POSSESSIVE} eyes, stopped (moving|responding), no (response|reaction),
    unrespons*, non ?responsive, unconscious, unrousable, lifeless, limp, floppy, ragdoll,
    letharg*, listless, faint(ed|ing), pass(ed|ing) out, blacked out, collapsed,
    out of it${CLAUSE_END}, dazed,
    (unusually|abnormally|strangely|weirdly|extremely) (sleepy|drowsy), no muscle tone,
    (very|really|so|and) weak,
    ${INABILITY} (time |to |seem to |even |fully |properly )*(${WAKE}|(get|getting) ~ (to wake|awake|to respond|open|alert)),
    ${BECOMES} ${ADVERBS}weak(er)?`,
  exceptions: `
    (not|wont) ${WAKE} (up )?${WAKING_ROUTINE},
    (so|so that|sure|hope) (${BABY}|i|it|we) (not|wont) ${WAKE},
    (should i|to|or|rather|i) not ${WAKE}, ${matchDenial('limp|floppy|letharg*|listless')},
    not respond* to (${POSSESSIVE} name|sleep training|white noise|shushing|the routine),
    ${NOT} mov(e|ing) (${BABY} )?(to|into|on|onto|up|house|from),
    (i am|i|we|we are) not (move|moving), floppy (hat|ears?|toy|bunny|brim),
    (i|we|husband|wife|partner) (\\w+ )?(passed out|collapsed) (on|in|from),
    pass(ed|ing) out (on (me|my|the (breast|boob|bottle))|(after|during) (a|the|every|her|his) (feed|bottle)|milk drunk),
    (routine|schedule|sleep|naps?|stroller|pram) (has |have )?${ADVERBS}collapsed,
    (grow*|grew|break*|get*|wriggl*|snap*|her|him) out of it,
    i (am|feel) ${ADVERBS}(letharg*|weak|dazed|out of it),
    not wake (up )?(on (her|his) own|(by )?(her|him)self),
    (not|wont) wake up (happy|smiling|crying|hungry|until|till),
    ${INABILITY} (to )?${WAKE} (${BABY} )?(up )?for (a |the |her |his )?dream,
    (husband|wife|partner) is ${ADVERBS}${INABILITY} to ${WAKE},
    (i cant|its hard to|i struggle to) wake (myself|up (to|for|at|in|when)),
    not responding to (the|our|a|her|his) (\\w+ )?(routine|schedule|method),
    (by|am i|i am) not responding,
    (swaddle|hat|nipple|teat|mattress|sheet|latch|let ?down|pump|suction) (is|seems|feels) ${ADVERBS}(floppy|weak),
    (limp|floppy) and (milk drunk|relaxed), (neck|head) is still ${ADVERBS}floppy`,
};

const LIMB = '(arms?|legs?|limbs?|body|face|hands?|head|side)';
const JERKING = '(jerk*|twitch*|shak(e|es|ing)|spasm*|trembl*|jolting)';

export const SEIZURE = {
  signs: `
    eyes? ~ roll* ~ (back|up|upwards?), roll* ~ eyes back,
    eyes? (are |is |were )?(fixed|glazed|rolling${CLAUSE_END}),
    ${JERKING} ~ (uncontrollabl*|rhythmic*|violently|all over|${NOT} stop*|cant make it stop),
    (rhythmic*|uncontrollabl*|violent*|repetitive|repeated|${NOT} stop) ${JERKING},
    (blank|vacant) star*, star* (blankly|vacantly), stiff neck, neck ~ stiff, infantile spasms`,
  keywords: `
    seizure, seiz(e|ed|ing), convuls*, epilep*,
    (having|had|has|have|like|is|was) (it |this |that )?(a|another|some kind of|some sort of) (\\w+ )?fit,
    having fits, fitt(ing|ed)(${CLAUSE_END}| for), ${LIMB} ~ ${JERKING},
    (jerking|twitching) ~ ${LIMB},
    (is|was|keeps|started|and|baby) (jerking|twitching|shaking|trembling|spasming), rigid,
    stiffen*, (${BECOMES}|and|body) ${ADVERBS}stiff, (foam*|froth*) (at|from) ~ mouth, spasms?,
    (funny|strange|weird|scary) (turn|episode|spell), (went|goes|going|gone) blank`,
  exceptions: `
    (a|another) (crying|screaming|coughing|sneezing|giggling|laughing|hissy|good|snug|tight|better|bad|poor|loose) fit,
    a fit (of|when(ever)? (i|we)|every time (i|we)|if (i|we)), ${matchDenial('seizure')},
    ${matchPrecaution('seizure')},
    ${JERKING} (a bit |a little |sometimes )?(in (her|his|their) sleep|(when|while|as) (she |he )?(is )?(fall*|drift*|dream*|startl*|excited)|(her|him)(self)? awake),
    shak(e|es|ing) (${POSSESSIVE}|a|my) (rattles?|toys?|bottles?|formula|head),
    i (am|was) shaking, rigid (schedule|routine|bedtime), (how|too|be|being) rigid,
    (stiff|stiffens|rigid) (up )?(when|while) (she |he |i )?(is )?(about to |trying to )?(poop|strain*|cr(y|ies|ying)|pass*|put*|angry),
    (wakes|startles) (up |herself |himself )?(when|because|as) ${POSSESSIVE} ${LIMB} ${JERKING},
    ${JERKING} and wakes? ${BABY}`,
};
