import { joinPhrases } from '../phrasePatterns.js';
import {
  ADVERBS,
  BABY,
  BECOMES,
  CLAUSE_END,
  FAILS,
  INABILITY,
  LIMB,
  NOT,
  POSSESSIVE,
  PROLONGED,
  UNUSUAL,
} from './common.js';

const WAKE = '(wake|waken|awaken*|waking|woken|a?rous(e|ed|ing)|stir|stirred|stirring)';
const WAKING_ROUTINE = joinPhrases(`
  (at|in the|during the|through the) night, overnight, as (often|much|early),
  so (often|much|early),
  (for|to) (a |her |his |the )?(feeds? at night|night*|dream*|midnight|\\d+ (am|pm)), early,
  until, till, the (other|baby|twin*),
  (her|his|my) (brother|sister|twin|partner|husband|wife|toddler),
  when (she|he) (poop|pee|is wet), when the (dog|door*|phone|vacuum), on (her|his) own,
  (by )?(her|him)self, happy, smiling, crying, hungry`);
const SLEEPY = 'sleepy, sleepier, sleepiness, drowsy, drowsiness, groggy, sluggish, dopey';
const STIMULATION = `
  (tried|trying) ~ to (wake|rouse), even (with|after|when), no matter what, whatever (i|we),
  tickl*, jiggl*, shout*, pinch*, prod*, pok(e|ed|ing), strip(ped|ping), undress*,
  (cold|wet) (flannel|cloth|washcloth|wipe)`;
const EXCESSIVE_SLEEP = `
  (sleep*|slept) ((so|much|way|far|a lot) )+(more|longer) than (usual|normal),
  (sleepier|more sleepy) than, (only|just) sleep(s|ing), sleeping (too much|continuous*|all day),
  (sleep*|slept) through (a|the|everything)(?! night)`;

export const HARD_TO_WAKE = {
  overrides: `${NOT} (wake|waking) (up )?(at all|properly|even|no matter|whatever)`,
  keywords: `
    (not|wont|barely|hardly) ${ADVERBS}(fully |properly )?${WAKE}, (barely|hardly) (wakes|stirs),
    (much|way|far|lot) (sleepier|drowsier|more (sleepy|drowsy)) than (usual|normal),
    stopped waking( up)?${CLAUSE_END}, (not|wont) get(ting)? up,
    ${FAILS} com(e|ing) (a?round|out of (it|sleep)|to$),
    ${INABILITY} (time |to |even |fully |properly |be )*${WAKE},
    ${INABILITY} (time |to )*get* ~ (to wake|awake|to respond|to stir|to come|open|alert),
    cant ${ADVERBS}get ${BABY} (going|to do anything|up${CLAUSE_END}),
    (tried|trying) ~ to (wake|rouse|get (her|him) up) ~~ (wont|cant|nothing|no luck),
    nothing ~ (wakes?|waking|rouses?|stirs?), un(a?rous|wake?)able,
    only (wakes|stirs|rouses) (up )?(if|when|after) (i|we) ~ (really|shak*|pinch*|shout*),
    too (sleepy|weak|drowsy) to, too (tired|exhausted) to (suck|cry|latch|swallow),
    (very|really|so|too) drowsy(?! but), drowsy and (${NOT}|hard|barely|hardly),
    (${NOT}|${INABILITY} to) (stay|keep( ${BABY})?) awake (at all|even|for more than ~ seconds|today),
    cant (keep|hold) (her|his) (eyes open|head up) (anymore|any more|now|and|today)`,
  closeConcepts: [
    [`(${FAILS}|only|half) open*`, 'eyes?, eyelids'],
    [SLEEPY, 'unusual*, abnormal*, strangely, weirdly, oddly, extreme*, excessive*, scarily'],
    ['(not|never|barely|hardly) (woken|woke|awake)', PROLONGED],
  ],
  distantConcepts: [
    [
      STIMULATION,
      `still (asleep|sleeping|out|nothing|zonked|flat out), (sleeps|slept) on${CLAUSE_END}, stay* asleep, no luck,
       (and|but|get) nothing, ${NOT} (even )?cry`,
    ],
    [
      EXCESSIVE_SLEEP,
      `${FAILS} ~ (feed*|eat*|milk|cry*|interest*), not like (her|him), hang*, pale, hot, miss*`,
    ],
  ],
  exceptions: `
    (not|wont) ${WAKE} (up )?${WAKING_ROUTINE},
    (so|so that|sure|hope) (${BABY}|i|it|we) (not|wont) ${WAKE},
    (should i|to|or|rather|i) not ${WAKE}, ${INABILITY} (to )?${WAKE} ~ for (\\w+ )?dream,
    (husband|wife|partner|dad) (is )?${ADVERBS}(${INABILITY} to|not|wont) (${WAKE}|get* up),
    (i cant|its hard to|i struggle to) wake (myself|up (to|for|at|in|when)),
    (not|or) stir*(?= the)`,
};

const LOOSE = `
  loose*, slack, sag*, flop*, dangl*, droop*, like jelly, dead weight, hang* (down|there|loose*),
  just (hang*|drop*|fall*), (gone|went|body feels) ${ADVERBS}(soft|heavy)`;

export const RESPONSIVENESS = {
  keywords: `
    ${FAILS} ${ADVERBS}(as )?(respon*|react*|mov(e|es|ed|ing)|flinch*|conscious|recogni[sz](e|ing) (me|us)),
    not (very |as |at all )?(alert|active)(${CLAUSE_END}| as usual| since| like),
    (no|get an?y?|zero) (response|reaction|movements?|signs? of life|pulse),
    (no|lost( all)?( her| his)?) (muscle )?(strength|tone|force|(power|life|fight) in),
    like ~ no bones, (she|he|baby) (has|have|is got) no energy, (un|non ?|less )respons*,
    unconscious*, (semi)?conscious*, lifeless, motionless, comatose, coma, limp*, flopp(y|iness),
    rag ?doll, like jelly, like a (\\w+ )?(rag|noodle|doll|dishcloth|corpse), letharg*, listless,
    inactive, loll(s|ed|ing), slump(s|ed|ing), flop(s|ped|ping) (forward|back|over),
    faint(s|ed|ing), pass(ed|es|ing) out, black(ed|ing) out, collapsed, knocked out cold,
    out of it${CLAUSE_END}, not with (it|us), dazed, delirious,
    (${BECOMES}|very|really|so|and) ${ADVERBS}(weak(er)?|dull), weakness,
    (she|he|baby) is (so|very|too|completely) ${ADVERBS}still${CLAUSE_END},
    (went|gone) ${ADVERBS}(still|slack|soft|loose|heavy), (is|feels) all loose,
    ${NOT} hold* (her|his) head (up )?(like|anymore|any more|today),
    just ~ (hangs|hung|hanging|lies|lays|laid|lying|laying) (there|staring), dead, dying, died,
    (going to|is|will (she|he)) die, (still|is|is (she|he)) alive, losing (her|him)${CLAUSE_END}`,
  closeConcepts: [[LOOSE, `${LIMB}, head, pick*, lift*, feels, hold*`]],
  exceptions: `
    not respond* to (${POSSESSIVE} name|sleep training|white noise|shushing),
    not respond* to ~ (routine|schedule|method), (by|am i|i am) not responding,
    ${FAILS} mov(e|ed|ing) (${BABY} )?(to|into|on|onto|up|house|from|(her|his) bowels),
    (i|we|i am|we are) (can )?${FAILS} mov*, floppy ears?, (neck|head) is still ${ADVERBS}floppy,
    (i|we|husband|wife|partner) (\\w+ )?(passed out|collapsed) (on|in|from),
    pass* out (on (me|my|the (breast|boob|bottle))|(after|during) (\\w+ ){1,2}(feed|bottle)|milk drunk),
    head ~ flop* ~~ (seat|stroller|pram|carrier|sling), not move (much )?in (her|his) sleep,
    (limp|floppy) and (milk drunk|relaxed), (milk|food) coma,
    (grow*|grew|break*|get*|wriggl*|snap*|her|him|i am|i feel) ${ADVERBS}out of it,
    (lies|lays|lying|laying) there (and )?(awake|happ*|quiet*|coo*|look*|play*|smil*|kick*|chat*),
    self conscious, conscious (of|about|that),
    dead (tired|asleep|easy|set|on|of|arm|skin|to the world), like the dead, dying (to|for),
    (wish* ~|better off|rather be|to be|if i (was|were)) dead,
    (thoughts? of|think* (about|of)) dying`,
};

const JERKING = '(jerk*|twitch*|shak(e|es|ing)|spasm*|trembl*|jolt*|judder*|shudder*)';
const EYE_DEVIATION = `
  roll*, upwards?, fixed, glazed, flicker*, deviat*, locked, darting,
  (went|gone|go|going|turn*|stuck|pulled) (up*|back|sideways|to (one|the) (side|left|right))`;
const UNCONTROLLED = `
  uncontrollabl*, rhythm*, violent*, repetitive*, repeated*, clusters?, over and over, all over,
  ${NOT} (make it )?stop*`;
const UNAWARE = `
  not there, nobody (is )?home, ${NOT} (hear|see|notice|blink)( me)?${CLAUSE_END}, through me,
  cant (get|snap) ~ (attention|out)`;

export const SEIZURE = {
  keywords: `
    seizure, seiz(e|ed|ing), convuls*, epilep*, spasms?, rigid, stiffen*, stiffness,
    (having|had|has|have|like|is|was|got|took) (it |this |that )?(a|another|one|some (kind|sort) of) (\\w+ )?fit,
    (having|had|has|got|getting|like) (\\w+ )?(fits|jerks), (having|had) fit,
    fits (came|coming|attack), fitt(ing|ed)(${CLAUSE_END}| for),
    (is|was|keeps|started|and|baby) (jerking|twitching|shaking|trembling|spasming),
    (${BECOMES}|and|body) ${ADVERBS}stiff, stiff as, like a (board|plank),
    ${UNUSUAL} (turn|episode|spell), (went|goes|going|gone) (blank|vacant)`,
  closeConcepts: [
    [JERKING, `${LIMB}, face, head, side, eyes?, eyelids?, mouth, ${UNCONTROLLED}`],
    ['(?<!my )(eyes?|eyeballs?)', EYE_DEVIATION],
    ['star(e|es|ed|ing)', 'blank*, vacant*, fixed, frozen'],
    ['stiff, tight, locked', '(?<!my )(neck|body|jaw|limbs)'],
    [LIMB, '(on their|on its|by) (own|themselves|itself)'],
    ['(left|right|one) side, body is', 'jump*, weak, droop*, numb'],
    ['foam*, froth*', 'mouth, lips'],
    [UNCONTROLLED, 'crunch*, movements?, pumping, head (drop*|nod*)'],
  ],
  distantConcepts: [[UNAWARE, 'star(e|es|ed|ing), eyes, blink*, smack*, arch*']],
  exceptions: `
    (crying|screaming|coughing|sneezing|giggling|laughing|hissy|good|snug|tight|better|bad|poor|loose|right|perfect) fit,
    (crying|screaming|coughing|sneezing|giggling) fits,
    (a fit|fits) (of|when(ever)? (i|we)|every time (i|we)|if (i|we)|at (bed|nap|bath|every)\\w*),
    ${JERKING} (a bit |a little |sometimes )?in (her|his|their) sleep,
    (${JERKING}|roll*) (back )?(a bit |a little |sometimes )?(when|while|as) (she |he )?(is )?(fall*|drift*|doz*|dream*|startl*|excited),
    ${JERKING} ((her|him)(self)? awake|and wakes? ${BABY}),
    (wakes|startles) (\\w+ )?(when|because|as) ${POSSESSIVE} \\w+ ${JERKING},
    shak(e|es|ing) (${POSSESSIVE}|a|my) (rattles?|toys?|bottles?|formula|head),
    (how|too|be|being) rigid,
    (stiff*|rigid) (up |(her|his) legs )?(with excitement|(when|while) ~ (poop|strain*|cr(y|ies|ying)|pass*|put*|angry|excited)),
    (too|how|be) tight, tight (a?round|on|at), roll* (over|onto|around), rub* (her|his) eyes`,
};
