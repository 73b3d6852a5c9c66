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

const BREATH = 'breath(e|es|ed|s|ing)?';
const CHEST =
  '(ribs?|ribcage|chest|breastbone|sternum|collarbones?|throat|neck|tummy|stomach|belly)';
const RETRACTING =
  '(suck*|pull*|cav(e|es|ing)|sink*|draw*|tug*|dip*) (right |way |deep )?in(wards?)?';

export const CHOKING = {
  signs: `
    (stuck|lodged|caught|wedged|something) (in|down) ~ (throat|windpipe|airway), airway ~ block*,
    block* ~ (airway|windpipe|throat), cant (cough|cry or|make (a|any) (sound|noise)),
    (gag*|cough*) ~~ (silent|(no|not making (a|any)) (sound|noise)),
    (stuck|lodged) ~ (gag*|cough*|drool*), (gag*|cough*|drool*) ~ (stuck|lodged), cant swallow,
    went down the wrong (way|pipe|hole), aspirated, inhaled (an?|milk|some|food|vomit),
    cant get it out ~ (mouth|throat),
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
    (${NOT}|no|stop*|quit|barely|hardly) ${ADVERBS}${BREATH},
    (not (think|sure|know|look|seem)|cant (tell|see|hear|feel)) ~ ${BREATH},
    (fast|rapid|quick|labou?red|shallow|heavy|weird|strange|funny|slow|raspy) ${BREATH},
    ${CHEST} ~ ${RETRACTING}, ${RETRACTING} ~ (ribs?|ribcage|chest|throat|neck),
    tug* ~ (ribs?|throat), see ~ ribs, (nostrils?|nose|nasal) ~ flar*, flar* ~ (nostrils?|nose),
    chest ~ not (moving|rising|going), (no|not have a|cant (find|feel) \\w+) (pulse|heartbeat),
    heart ~ (stop*|not beating|racing), (oxygen|sats|o 2|spo 2) ~ (low|drop*|[5-8]\\d|9[0-2]),
    low oxygen, (for|enough|any|get|getting|no|gulps? of) air,
    (face|head) ~ (covered|buried|pressed|wedged) (by|in|into|against|with|between) ~ (blanket|pillow|duvet|mattress|cushions?|bag),
    (cord|string|ribbon|strap|cable) ~ a?round ~ neck, bag (over|on) ~ (head|face),
    (rolled|lay|laid|lying|slept) (over )?(on|onto|on top of) (the baby|my baby|baby|him|her${CLAUSE_END}),
    i (rolled|lay|was lying) (over )?(on|onto|on top of) her,
    found ~ (wedged|trapped|under (the|a|my|me)),
    (blanket|pillow|duvet|comforter|covers|muslin|toy) (was |had |got |fell )?(over|covering|covered|on) ${POSSESSIVE} (head|face|nose|mouth)(?<=(found|woke|was|had|got) (\\S+ ){1,12}\\S+),
    (woke|asleep|lying|was) (up )?on top of (${BABY}),
    (she|he|baby) was (under(neath)?|beneath) (me|my|the (pillow|duvet|covers|blanket)),
    (wedged|trapped|stuck) between, head bobbing, like a seal, barking cough,
    cough* ~ (until|till) ~ (red|vomit),
    (tummy|belly|chest|stomach) ~ (heaving|pumping|in and out (really |very |so )?(fast|hard)),
    (lying|laying|sleeping|sitting|lay|sat) (on|across|over) ${POSSESSIVE} (face|head), inhales,
    exhales, turning red and ${NOT} cry*, (silent|no sound) and (going|turning) red,
    face ?down (in|on|against) ~ (cushions?|pillow|duvet|sofa|couch|bean ?bag|water),
    (tak*|suck*|draw*) air in, crowing`,
  keywords: `
    ${BREATH}, breathless, gasp*, wheez*, stridor, apno?ea, retractions?, retracting, panting,
    suffocat*, smothered, strangl*, cpr, resuscitat*, grunt* (constantly|nonstop|non stop)`,
  exceptions: `
    ${BREATH} (is |seems |looks |sounds |and \\w+ (are )?)?${ADVERBS}(fine|normal|normally|ok|okay|well|easily|good),
    ${matchDenial(`(trouble|difficulty|problems?|issues?) (with )?${BREATH}|breathing (trouble|problems?|issues?|difficult*)|wheez*`)},
    (check*|watch*) (on )?(if |that |whether )?(${BABY} |his )?(is |are )?(still )?${BREATH},
    breathing (exercises?|techniques?|monitors?|room|space|bear|otter),
    (bad|sour|smelly|milk) breath, breath (smell*|stink*),
    (take|taking) (a |some )?(few )?(deep )?breaths?${CLAUSE_END}(?<=(i|to) (\\w+ ){1,4}\\w+),
    (minutes|moment|second|chance|time|room|skin|bottom|bum|(so|sure) (that )?${BABY}) (to |can )?breathe,
    (can|will) ${BABY} (still )?breathe (in|while|when|with|under),
    babies (only )?breathe through, ${matchPrecaution('suffocat*|strangl*')},
    suffocat* (risks?|hazards?), (learn*|class in|course in) (baby )?cpr,
    cpr (class*|courses?|training), hold* ${POSSESSIVE} breath for a (second|moment),
    catch my breath, under my breath`,
};

const COLOR = '(blue|gray|purple|ashen|ashy|dusky|mottled|marbled|cyanotic)';
const SKIN = '(lips?|tongue|mouth|gums|face|skin|body|chest|cheeks|fingers|nails|hands|feet|legs)';
const COLORED_OBJECT = joinPhrases(`
  eyes?, hair, lines?, stripes?, strip, indicator, diaper, poop, lights?, milk, thermometer, egg`);

export const SKIN_COLOR = {
  keywords: `
    ${SKIN} ~ ${COLOR}, ${COLOR} ~ ${SKIN},
    (${BECOMES}|baby|she|he|and) ${ADVERBS}(dark |pale )?${COLOR},
    (gone|went|turned) an? (\\w+ )?${COLOR}, ${COLOR} colou?r,
    (she|he|baby) (is |has |keeps )?(turn*|chang*) (a different )?colou?rs?,
    (lips|tongue) ~ (dark|black|pale|discolou?red), lips ~ white,
    (dark|slate|white) a?round ~ (mouth|lips), ${COLOR} (tinge*|tint*|baby${CLAUSE_END}|all over),
    cyanosis, mottled, ashen,
    (very|really|so|deathly|extremely|suddenly|went|gone|turn*|looks?) pale, pale and, and pale,
    (went|gone|turned) ${ADVERBS}(\\w+ly |sheet )?white, white as a,
    (lost|losing|drained of|no) (all )?(${POSSESSIVE} )?colou?r,
    (${SKIN}|she|he|baby) (is |has )?${BECOMES} (an?|the) (funny|strange|weird|odd|wrong|bad|different|\\w+ble|\\w+ful) colou?r`,
  exceptions: `
    ${COLORED_OBJECT} ((${BECOMES}|has|have|always|going to|change*|from|to) )+${ADVERBS}(${COLOR}|pale|white),
    ${COLOR} (${COLORED_OBJECT}|crying|cry|noise|sleepsuits?|onesies?|clothes|sheets?|blankets?|veins?|birthmark|cheese|carrots?|potato*),
    i (am |feel |am feeling )${ADVERBS}blue, ${matchDenial(`(${BECOMES} )?${COLOR}`)}`,
};

export const CALL_FOR_HELP = {
  keywords: `
    (call*|dial*|ring*|rang|phon*) (911|999|112|000), ambulance, paramedics?,
    (is|its|is this|is it|have) an emergency, ^emergency${CLAUSE_END}, medical emergency`,
};
