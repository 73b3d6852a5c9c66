import { joinPhrases } from '../phrasePatterns.js';
import { ADVERBS, BABY, CLAUSE_END, NAME } from './common.js';

const HARM = joinPhrases(`
  hurt(ing)?, harm(ing)?, shak(e|ing), hit(ting)?, throw(ing)?, kill(ing)?, smother(ing)?,
  slap(ping)?, smack(ing)?, strangl(e|ing), suffocat(e|ing), drown(ing)?, chok(e|ing),
  punch(ing)?, stab(bing)?, squeez(e|ing), chuck(ing)?, slam(ming)?, smash(ing)?, abandon(ing)?`);

const IMPULSE = joinPhrases(`
  want*, urges?, tempt*, thoughts?, think*, imagin*, pictur*, visions?, fantas*,
  (feel*|felt) like, scared, afraid, terrified, frightened, worr*, fear*, going to, about to,
  close to, nearly, almost, i (might|could|may|will), ill, stop myself, verge of, threaten*`);

const CARE_TASK = joinPhrases(`
  (when|while|by|if|during) (i |we |i am )?(\\w+ )?(burp*|cut*|trim*|clip*|swaddl*|bath*|dress*|pick*|chang*|wip*|clean*|pat*|tummy)`);

export const HARM_TO_BABY = {
  signs: `
    ${IMPULSE} ~ (snap|snapping|los(e|ing) (control|my temper|it with)|lash out|do(ing)? something (bad|stupid|terrible|awful|horrible|to|i)),
    (not|cant) trust myself, not safe (with|around) me, i am (losing control|a danger),
    pillow (over|on) (her|his|the baby|baby) (face|head), i hate (my|this|the) baby,
    (angry|furious|rage|mad) ~ (scares|frightens|scaring) me,
    i (\\w+ ){0,2}(hurt|harmed) (my|the) baby,
    what (i might|i could|i will|i would|ill|i am going to|id) do,
    not (feel )?safe ~ (alone|at home|around ${BABY}|with ${BABY}),
    (scared|afraid|frightened) (of myself|to be (left )?alone with),
    (we are|i am|i) not (feel )?safe${CLAUSE_END},
    wish* ${BABY} (was|were|would|had) (just )?(dead|die|never been born),
    make (her|him|it) stop (for good|forever),
    (angry|furious|rage) (at|with|towards?) ${BABY} ~ (scared|afraid|frightened)`,
  keywords: `${IMPULSE} ~ ${HARM} (${BABY}|${NAME}|this baby|my own|his (head|face)), intrusive thoughts`,
  exceptions: `
    (hurt|hurting|harm|harming) ${BABY} ${CARE_TASK},
    (throw|throwing|shake|shaking|chuck) (her|them) (a|an|bottles?|milk|formula|old|away|out${CLAUSE_END}),
    (?<!\\b(i|ill|am|myself|he|husband|partner|wife|boyfriend|dad) (\\w+ly |just )?)(is|are|will|might|could|may|would|can) (be )?(hurt|hurting|harm|harming) ${BABY},
    (it|this|that|training|noise|swaddle|straps?|gums|teeth|gas|wind) (hurt|hurting|harm|harming) ${BABY},
    hit(ting)? (her|them) (\\w+ )?(milestones?|regression|growth|leap),
    not want to (hurt|harm) (her|his) (hips|neck|back|ears|eyes|skin|gums|tummy|legs|arms|fingers|sleep)`,
};

export const SELF_HARM = {
  signs: `
    suicid*, self harm*, kms, unalive*, (kill*|harm*|hang*) myself,
    ${IMPULSE} ~ (hurt*|cut*) myself, (been|started|am) (hurting|cutting) myself,
    (end*|tak(e|ing)) my (own )?life, end(ing)? (it all|things|everything),
    ${IMPULSE} ~ end(ing)? it${CLAUSE_END},
    (want*|like|ready|deserve) to (just )?(die|be dead|disappear), wish* i (was|were) (dead|gone),
    wish* i (was |were )?not (here|alive|born), wish* i (could|would) (just )?(die|disappear),
    better off (without me|dead|if i), rather (be dead|die),
    not want to (be (here|alive|around)|live|exist|go on|wake up)(${CLAUSE_END}| any longer| tomorrow| ever),
    not worth living, life (is )?not worth,
    i (took|have taken|swallowed) (a (load|lot|bunch|handful|bottle) of|too many|all my) (\\w+ )?(pills|tablets),
    (no|not see (the|a|any)) (point|reason) (in |to |of )?(liv*|go* on|carry* on|life|being here|anymore),
    sleep and (never|not) wake,
    (i|just|really) cant (cope|go on|carry on|keep going)(${CLAUSE_END}| like this),
    (nobody|no one) would miss me,
    cant (do|take|handle|stand|cope with|bear) (this|it|the crying|the screaming) (anymore|any more|any longer|much longer),
    (at|reached|past|near) (my )?breaking point,
    i am ${ADVERBS}(about to|going to) (lose it|snap|explode), hearing voices, voices ~ tell* me,
    ${IMPULSE} ~ (driv*|crash*|jump*|walk*|step*) (the car |my car )?(into|off|in front of|from) ~ (wall|bridge|cliff|traffic|train|bus|tree|balcony|roof|sea|river|road),
    tak* all (my|the|of my|of the) (\\w+ )?(pills|tablets|meds),
    (written|wrote) ~ (goodbye|a note for),
    (i am|i feel|feeling|everything is|everything feels) ${ADVERBS}(hopeless|worthless),
    if i (was|were) (gone|dead|not here), (end(ing)?|tak(e|ing)) (her|his) (own )?life,
    (kill*|harm*) (her|him)self, (dark|scary|violent|disturbing|horrible|awful|bad) thoughts,
    want (it all|everything|my life) to (just )?(end|stop|be over), (done|finished) with life,
    (run|walk|drive) away and (never|not) come back`,
};
