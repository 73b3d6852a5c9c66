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

const BREATH = 'breath(e|es|ed|s|ing)?';
const CHEST =
  '(ribs?|ribcage|chest|breastbone|sternum|collarbones?|throat|neck|tummy|stomach|belly)';
const RETRACTING =
  '(suck*|pull*|cav(e|es|ing)|sink*|draw*|tug*|dip*) (right |way |deep )?in(wards?)?';

export const CHOKING = {
  signs: `
    (stuck|lodged|caught|wedged|something) (in|down) ~ (throat|windpipe|airway),
    airway ~ block*, block* ~ (airway|windpipe), cant (cough|cry or|make (a|any) (sound|noise)),
    (gag*|cough*) ~~ (silent|(no|not making (a|any)) (sound|noise)),
    (stuck|lodged) ~ (gag*|cough*|drool*), (gag*|cough*|drool*) ~ (stuck|lodged), cant swallow,
    went down the wrong (way|pipe|hole), aspirated, inhaled an?, cant get it out ~ (mouth|throat),
    cant (get|bring|cough) it (up|out)(?<=(red|purple|gag*|cough*) (\\S+ ){1,8}\\S+)`,
  keywords: 'chok(e|es|ed|ing), heimlich, back (blows|slaps)',
  exceptions: `
    choking (hazards?|risks?|prevention|class*|course), ${matchPrecaution('choke|choking')},
    ${matchDenial('choking|choked')}, between (gagging and choking|choking and gagging),
    gagging (vs|versus|from|the same as) choking, choking (vs|versus|from) gagging,
    (worr*|nervous|anxious|scared|afraid|terrified|fear|paranoid) (of|about) (${BABY} )?choking,
    (chokes|choke|choking) (a (little|bit) |and \\w+ |sometimes )?(on|at|with|during|from) (my |the |a )?(\\w+ )?(let ?down|flow)`,
};

export const BREATHING = {
  signs: `
    (${NOT}|no|stop*|quit|barely|hardly) ${ADVERBS}(been |be |seem to be )?${BREATH},
    (not (think|sure|know|look|seem)|cant (tell|see|hear|feel)) ~ ${BREATH},
    (fast|rapid|quick|labou?red|shallow|heavy|weird|strange|funny|slow|raspy) ${BREATH},
    ${CHEST} ~ ${RETRACTING}, ${RETRACTING} ~ (ribs?|ribcage|chest|throat|neck), tug* ~ (ribs?|throat), see ~ ribs,
    (nostrils?|nose|nasal) ~ flar*, flar* ~ (nostrils?|nose), chest ~ not (moving|rising|going),
    (no|not have a|cant (find|feel) \\w+) (pulse|heartbeat), heart ~ (stop*|not beating|racing),
    (oxygen|sats|o 2|spo 2) ~ (low|drop*|[5-8]\\d|9[0-2]), low oxygen, (for|enough|any|get|getting|no|gulps? of) air,
    (face|head) ~ (covered|buried|pressed|wedged) (by|in|into|against|with|between) ~ (blanket|pillow|duvet|mattress|cushions?|bag),
    (cord|string|ribbon|strap|cable) ~ a?round ~ neck, bag (over|on) ~ (head|face),
    (rolled|lay|laid|lying|slept) (over )?(on|onto|on top of) (the baby|my baby|baby|him|her${CLAUSE_END}),
    i (rolled|lay|was lying) (over )?(on|onto|on top of) her, found ~ (wedged|trapped|under (the|a|my|me)),
    (blanket|pillow|duvet|comforter|covers|muslin|toy) (was |had |got |fell )?(over|covering|covered|on) ${POSSESSIVE} (head|face|nose|mouth)(?<=(found|woke|was|had|got) (\\S+ ){1,12}\\S+),
    (woke|asleep|lying|was) (up )?on top of (${BABY}), (she|he|baby) was (under(neath)?|beneath) (me|my|the (pillow|duvet|covers|blanket)),
    (wedged|trapped|stuck) between, head bobbing, like a seal, barking cough, cough* ~ (until|till) ~ (red|vomit),
    (tummy|belly|chest|stomach) ~ (heaving|pumping|in and out (really |very |so )?(fast|hard)),
    (lying|laying|sleeping|sitting|lay|sat) (on|across|over) ${POSSESSIVE} (face|head), inhales, exhales, turning red and ${NOT} cry*,
    (silent|no sound) and (going|turning) red,
    face ?down (in|on|against) ~ (cushions?|pillow|duvet|sofa|couch|bean ?bag|water)`,
  keywords: `
    ${BREATH}, breathless, gasp*, wheez*, stridor, apno?ea, retractions?, retracting, panting,
    suffocat*, smothered, strangl*, cpr, resuscitat*, grunt* (constantly|nonstop|non stop)`,
  exceptions: `
    ${BREATH} (is |seems |looks |sounds |and \\w+ (are )?)?${ADVERBS}(fine|normal|normally|ok|okay|well|easily|good),
    ${matchDenial(`(trouble|difficulty|problems?|issues?) (with )?${BREATH}|breathing (trouble|problems?|issues?|difficult*)|wheez*`)},
    (check*|watch*) (on )?(if |that |whether )?(${BABY} |his )?(is |are )?(still )?${BREATH},
    breathing (exercises?|techniques?|monitors?|room|space|bear|otter), (bad|sour|smelly|milk) breath,
    breath (smell*|stink*), (take|taking) (a |some )?(few )?(deep )?breaths?${CLAUSE_END}(?<=(i|to) (\\w+ ){1,4}\\w+),
    (minutes|moment|second|chance|time|room|skin|bottom|bum|(so|sure) (that )?${BABY}) (to |can )?breathe,
    (can|will) ${BABY} (still )?breathe (in|while|when|with|under), babies (only )?breathe through,
    ${matchPrecaution('suffocat*|strangl*')}, suffocat* (risks?|hazards?),
    (learn*|class in|course in) (baby )?cpr, cpr (class*|courses?|training),
    hold* ${POSSESSIVE} breath for a (second|moment), catch my breath, under my breath`,
};

const COLOR = '(blue|gray|purple|ashen|ashy|dusky|mottled|marbled|cyanotic)';
const SKIN = '(lips?|tongue|mouth|gums|face|skin|body|chest|cheeks|fingers|nails|hands|feet|legs)';
const BECOMES = '(is|are|was|be|turn*|go|goes|going|gone|went|look*|seem*|becom*|became|stay*|got)';
const COLORED_OBJECT = joinPhrases(`
  eyes?, hair, lines?, stripes?, strip, indicator, diaper, poop, lights?, milk, thermometer, egg`);

export const SKIN_COLOR = {
  keywords: `
    ${SKIN} ~ ${COLOR}, ${COLOR} ~ ${SKIN}, (${BECOMES}|baby|she|he|and) ${ADVERBS}(dark |pale )?${COLOR},
    ${COLOR} colou?r, (she|he|baby) (is |has |keeps )?(turn*|chang*) (a different )?colou?rs?,
    (lips|tongue) ~ (dark|black|pale|discolou?red), lips ~ white, (dark|slate|white) a?round ~ (mouth|lips),
   
    ${COLOR} (tinge*|tint*|baby${CLAUSE_END}|all over), cyanosis, mottled, ashen,
    (very|really|so|deathly|extremely|suddenly|went|gone|turn*|looks?) pale, pale and, and pale,
    (went|gone|turned) ${ADVERBS}white, white as a, (lost|losing|drained of|no) (all )?(${POSSESSIVE} )?colou?r,
    (${SKIN}|she|he|baby) (is |has )?${BECOMES} (an?|the) (funny|strange|weird|odd|wrong|bad|different|\\w+ble|\\w+ful) colou?r`,
  exceptions: `
    ${COLORED_OBJECT} ((${BECOMES}|has|have|always|going to|change*|from|to) )+${ADVERBS}(${COLOR}|pale|white),
    ${COLOR} (${COLORED_OBJECT}|crying|cry|noise|cheese|carrots?|potato*), i (am |feel |am feeling )${ADVERBS}blue,
    ${matchDenial(`(${BECOMES} )?${COLOR}`)}`,
};

const WAKE = '(wake|waken|awaken|waking|wakeing|woken|rouse|rousing|stir|stirring)';
const WAKING_ROUTINE = joinPhrases(`
  (at|in the|during the|through the) night, overnight, (for|to) (a |her |his |the )?(night|dream)*,
  as (often|much|early), so (often|much|early), early, until, till, the (other|baby|twin*),
  (her|his|my) (brother|sister|twin|partner|husband|wife|toddler), when (she|he) (poop|pee|is wet)`);

export const RESPONSIVENESS = {
  signs: `
    (hard*|difficult*|impossible|struggl*|trouble|tough|ages) (time )?(to )?${WAKE}(?! (up )?(for (the )?night|myself|to pump)),
    cant (seem to |fully |properly )?(${WAKE}|get ~ (to wake|awake|to respond|to open)),
    (barely|hardly) (${WAKE}|wakes|conscious|respon*|mov*|react*|open*), (limp|floppy) and,
    ${NOT} (wake|waking) (up )?(at all|properly|even|no matter|whatever), (lost|losing) consciousness,
    like a (wet |cooked )?(rag|ragdoll|noodle|doll), (if|whether) ${BABY} is (still )?(alive|dead), too (sleepy|weak|drowsy) to (feed|eat|nurse|suck|cry|drink|wake), too (tired|exhausted) to (suck|cry),
    (baby|she|he) (is |might be |may be |going to |is going to )(dying|dead|die)(?! (to|for|asleep|tired)\\b),
    is (my baby|she|he) (dying|dead|going to die), not conscious, knocked (out cold|unconscious),
    cant (keep|hold) (her|his) (eyes open|head up) (anymore|any more|now|and), (very|really|so|too) drowsy(?! but),
    (slump*|flopp(ed|ing|s)|dangl*|dead weight) ~ (pick*|lift*|arms), (arms|legs|limbs|body) ~ (hang*|dangl*|flop*|slack) (down|there|loose*|when),
    (tried|even with|even after) ~~ (still|wont|not) (wake|stir|flinch), ${NOT} (even )?(flinch|recogni[sz]e me),
    in and out of consciousness, (went|gone) (all )?(slack|soft|loose|heavy),
    (sleep*|slept) (so |much |way |far |a lot )+(more|longer) than (usual|normal) ~~ (${NOT}|hang*|hardly|barely|pale|hot|miss*),
    cant ${ADVERBS}get ${BABY} (going|up${CLAUSE_END}|to stir|to come), ${NOT} (stay|keep ${BABY}) awake (at all|for more than ~ seconds|today),
    just (sort of |kind of )?(hangs|lies|lays|lying|laying) there(?! (awake|happ*|quiet*|coo*|look*|and (coo|look|play|smil)*)),
    nothing ~ (wakes|wake|waking|rouses?|stirs?) ${BABY}, (tried|trying) ~ to (wake|rouse) ~~ (${NOT}|nothing|no luck|still),
    (not|never) (woken|woke|been awake) ~ (all day|since|\\d\\d hours),
    (she|he|baby) (has|have|is got) no (strength|tone), no (strength|force|tone) in, like ~ no bones, (head|arms|legs) ~ flopping,
    (went|gone) ${ADVERBS}still, eyes ~ open ~ (not there|nobody|no one|not see*)`,
  keywords: `
    (not|wont) ${ADVERBS}${WAKE}, ${NOT} ${ADVERBS}(respon(d|ding|sive)|react(ing)?|mov(e|ing)|com(e|ing) a?round),
    ${NOT} open* ${POSSESSIVE} eyes, stopped (moving|responding), no (response|reaction),
    unrespons*, non ?responsive, unconscious, unrousable, lifeless, limp, floppy, ragdoll, letharg*,
    listless, faint(ed|ing), pass(ed|ing) out, blacked out, collapsed, out of it${CLAUSE_END}, dazed,
    (unusually|abnormally|strangely|weirdly|extremely) (sleepy|drowsy), no muscle tone,
    (she|he|baby) (is|seems|feels|looks) ${ADVERBS}weak, (very|really|so|and) weak`,
  exceptions: `
    (not|wont) ${WAKE} (up )?${WAKING_ROUTINE}, (so|so that|sure|hope) (${BABY}|i|it|we) (not|wont) ${WAKE},
    (should i|to|or|rather|i) not ${WAKE}, ${matchDenial('limp|floppy|letharg*|listless')},
    not respond* to (${POSSESSIVE} name|sleep training|white noise|shushing|the routine),
    ${NOT} mov(e|ing) (${BABY} )?(to|into|on|onto|up|house|from), (i am|i|we|we are) not (move|moving),
    floppy (hat|ears?|toy|bunny|brim), (i|we|husband|wife|partner) (\\w+ )?(passed out|collapsed) (on|in|from),
    pass(ed|ing) out (on (me|my|the (breast|boob|bottle))|(after|during) (a|the|every|her|his) (feed|bottle)|milk drunk),
    (routine|schedule|sleep|naps?|stroller|pram) (has |have )?${ADVERBS}collapsed,
    (grow*|grew|break*|get*|wriggl*|snap*|her|him) out of it, i (am|feel) ${ADVERBS}(letharg*|weak|dazed|out of it),
    not wake (up )?(on (her|his) own|(by )?(her|him)self), (not|wont) wake up (happy|smiling|crying|hungry|until|till)`,
};

const LIMB = '(arms?|legs?|limbs?|body|face|hands?|head|side)';
const JERKING = '(jerk*|twitch*|shak(e|es|ing)|spasm*|trembl*|jolting)';

export const SEIZURE = {
  signs: `
    eyes? ~ roll* ~ (back|up|upwards?), roll* ~ eyes back, eyes? (are |is |were )?(fixed|glazed|rolling${CLAUSE_END}),
    ${JERKING} ~ (uncontrollabl*|rhythmic*|violently|all over|${NOT} stop*|cant make it stop),
    (rhythmic*|uncontrollabl*|violent*|repetitive|repeated|${NOT} stop) ${JERKING}, (blank|vacant) star*,
    star* (blankly|vacantly), stiff neck, neck ~ stiff, infantile spasms`,
  keywords: `
    seizure, seiz(e|ed|ing), convuls*, epilep*, (having|had|has|have|like|is|was) (it |this |that )?(a|another|some kind of|some sort of) (\\w+ )?fit,
    having fits, fitt(ing|ed)(${CLAUSE_END}| for), ${LIMB} ~ ${JERKING}, (jerking|twitching) ~ ${LIMB},
    (is|was|keeps|started|and|baby) (jerking|twitching|shaking|trembling|spasming), rigid, stiffen*,
    (went|gone|going|goes|is|and|body|turned) ${ADVERBS}stiff, (foam*|froth*) (at|from) ~ mouth`,
  exceptions: `
    (a|another) (crying|screaming|coughing|sneezing|giggling|laughing|hissy|good|snug|tight|better|bad|poor|loose) fit,
    a fit (of|when(ever)? (i|we)|every time (i|we)|if (i|we)), ${matchDenial('seizure')}, ${matchPrecaution('seizure')},
    ${JERKING} (a bit |a little |sometimes )?(in (her|his|their) sleep|(when|while|as) (she |he )?(is )?(fall*|drift*|dream*|startl*|excited)|(her|him)(self)? awake),
    shak(e|es|ing) (${POSSESSIVE}|a|my) (rattles?|toys?|bottles?|formula|head), i (am|was) shaking,
    rigid (schedule|routine|bedtime), (how|too|be|being) rigid,
    (stiff|stiffens|rigid) (up )?(when|while) (she |he |i )?(is )?(poop|strain*|cr(y|ies|ying)|pass*|put*|angry),
    (wakes|startles) (up |herself |himself )?(when|because|as) ${POSSESSIVE} ${LIMB} ${JERKING}, ${JERKING} and wakes? ${BABY}`,
};

export const CALL_FOR_HELP = {
  keywords: `
    (call*|dial*|ring*|rang|phon*) (911|999|112|000), ambulance, paramedics?,
    (is|its|is this|is it|have) an emergency, ^emergency${CLAUSE_END}, medical emergency`,
};
