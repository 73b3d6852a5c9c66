import { joinPhrases } from '../phrasePatterns.js';
import { ADVERBS, BABY, CLAUSE_END, NAME } from './common.js';

const HARM = joinPhrases(`
  hurt(ing)?, harm(ing)?, shak(e|ing), hit(ting)?, throw(ing)?, kill(ing)?, smother(ing)?,
  slap(ping)?, smack(ing)?, strangl(e|ing), suffocat(e|ing), drown(ing)?, chok(e|ing),
  punch(ing)?, stab(bing)?, squeez(e|ing), chuck(ing)?, slam(ming)?, smash(ing)?, abandon(ing)?,
  let(ting)? go of`);

const IMPULSE = joinPhrases(`
  want*, urges?, tempt*, thoughts?, think*, imagin*, pictur*, visions?, fantas*,
  (feel*|felt) like, scared, afraid, terrified, frightened, worr*, fear*, going to, about to,
  close to, nearly, almost, i (might|could|may|will), ill, stop myself, verge of, threaten*`);

const CARE_TASK = joinPhrases(`
  (when|while|by|if|during) (i |we |i am )?(\\w+ )?(burp*|cut*|trim*|clip*|swaddl*|bath*|dress*|pick*|chang*|wip*|clean*|pat*|tummy)`);

const LOSS_OF_CONTROL = `
  snap, snapping, los(e|ing) (control|my temper|it with), lash(ing)? out,
  do(ing)? something (bad|stupid|terrible|awful|horrible|silly|drastic|to|i)`;
const ANGER = 'angry, anger, furious, rage, raging, mad, hate, resent*';
const FEAR = 'scare[sd], scaring, frighten*, afraid, terrif*';

export const HARM_TO_BABY = {
  keywords: `
    ${IMPULSE} ~ ${HARM} (${BABY}|${NAME}|this baby|my own|his (head|face)), my hands want*,
    (intrusive|dark|scary|violent|disturbing|horrible|awful|bad) thoughts,
    (not|cant) trust myself, not safe (with|around) me, safe from me,
    (put|throw*) ${BABY} (through|against|out) (of )?(the|a) (wall|window),
    (so|before|case) i (not |wont )?(hurt|harm|shake|hit) ${BABY}, i am (losing control|a danger),
    i hate (my|this|the) baby,
    (pillow|cushion|my hand) over (her|his|the baby|baby) (face|head|mouth),
    pillow on (her|his) face, i (\\w+ ){0,2}(hurt|harmed) (my|the) baby,
    what (i might|i could|i will|i would|ill|i am going to|id) do,
    not (feel )?safe ~ (alone|at home|around ${BABY}|with ${BABY}),
    (we are|i am|i) not (feel )?safe${CLAUSE_END},
    (scared|afraid|frightened) (of myself|to be (left )?alone with),
    wish* ${BABY} (was|were|would|had) (just )?(dead|die|gone|never (been )?born),
    (make (her|him|it) (stop|shut up|quiet)|shut (her|him) up) (for good|forever|permanently),
    (take|get) ${BABY} (away )?(from me )?before i`,
  closeConcepts: [
    [LOSS_OF_CONTROL, IMPULSE],
    [ANGER, FEAR, 'i, me, my, myself'],
  ],
  exceptions: `
    (hurt|hurting|harm|harming) ${BABY} ${CARE_TASK},
    (throw|throwing|shake|shaking|chuck) (her|them) (a|an|bottles?|milk|formula|old|away|out${CLAUSE_END}),
    (?<!\\b(i|ill|am|myself|he|husband|partner|wife|boyfriend|dad) (\\w+ly |just )?)(is|are|will|might|could|may|would|can) (be )?(hurt|hurting|harm|harming) ${BABY},
    (it|this|that|training|noise|swaddle|straps?|gums|teeth|gas|wind) (hurt|hurting|harm|harming) ${BABY},
    hit(ting)? (her|them) (\\w+ )?(milestones?|regression|growth|leap),
    not want to (hurt|harm) (her|his) (hips|neck|back|ears|eyes|skin|gums|tummy|legs|arms|fingers|sleep)`,
};

const LETHAL_PLACE = `
  (into|off|in front of|from|under) ~ (wall|bridge|cliff|traffic|train|bus|tree|balcony|roof|sea|river|road)`;

export const SELF_HARM = {
  keywords: `
    suicid*, self harm*, kms, unalive*, (kill*|harm*|hang*|off) myself,
    (kill*|harm*) (her|him)self, (been|started|am) (hurting|cutting) myself,
    (end*|tak(e|ing)) (my|her|his) (own )?life, end(ing)? (it all|things|everything),
    (want*|like|ready|deserve) to (just )?(die|be dead|disappear),
    (feel like|thoughts? of|think* (about|of)) dying,
    better off (without me|dead|if i|with another),
    wish* i (was|were|could|would|not) (just |not |never )?(dead|gone|here|alive|born|die|disappear|exist|wake),
    rather (be dead|die), if i (was |were )?(gone|dead|died|not (here|around|exist|alive)),
    (happier|fine) without me, (nobody|no one) would (miss me|notice),
    not want to (be (here|alive|around)|live|exist|go on|wake up)(${CLAUSE_END}| any longer| tomorrow| ever),
    not worth living, what is the point (of|in) (me|liv*|life|go* on|being),
    think* about how (id|i would) do it, life (is )?not worth, (done|finished) with life,
    (no|see (a|any)) way out,
    (no|not see (the|a|any)) (point|reason) (in |to |of )?(liv*|go* on|carry* on|life|being here|anymore),
    sleep and (never|not) wake, (run|walk|drive) away and (never|not) come back,
    (i|just|really) cant (cope|go on|carry on|keep going)(${CLAUSE_END}| like this),
    cant (do|take|handle|stand|cope with|bear) (this|it|the crying|the screaming) (any ?more|(any|much) longer),
    breaking point, end of my (rope|tether) ~ (scared|afraid|frightened),
    i am ${ADVERBS}(about to|going to) (lose it|snap|explode),
    (tak*|took|swallowed|saving up|stockpil*) (a \\w+ of|too many|all( of)? (my|the)|(?<!tak\\w+ |took )my) (\\w+ )?(pills|tablets|meds),
    (written|wrote) ~ (goodbye|a note for),
    want (it all|everything|my life) to (just )?(end|stop|be over),
    (i am|i feel|feeling|everything is|everything feels) ${ADVERBS}(hopeless|worthless),
    hear* voices, voices ~ tell* (me|her), hallucinat*, psycho(sis|tic),
    is (the devil|possessed|evil)`,
  closeConcepts: [
    [`(hurt*|cut*) myself, end(ing)? it${CLAUSE_END}`, IMPULSE],
    ['driv(e|ing), crash*, jump*, walk*, step*', LETHAL_PLACE, IMPULSE],
  ],
};
