import { ADVERBS, BABY, CLAUSE_END, FAILS, POSSESSIVE, WORRIED_ABOUT } from './common.js';

const BREATH = 'breath(e|es|ed|s|ing)?';
const AIRWAY = 'throat, windpipe, airways?, gullet';
const BLOCKED = 'stuck, lodged, wedged, caught, block*, obstruct*, clos(ed|ing)';
const GAGGING = 'gag*, cough*, retch*, splutter*, drool*';
const SILENT = 'silent*, no (sound|noise|voice), (not|cant) mak* (a|any) (sound|noise)';

export const CHOKING = {
  keywords: `
    chok(e|es|ed|ing), heimlich, back (blows|slaps), aspirat(ed|ing), wrong (pipe|hole),
    down the wrong way, cant (cough|swallow|cry or|make (a|any) (sound|noise)),
    inhaled (an?|milk|some|food|vomit)`,
  closeConcepts: [
    [AIRWAY, `${BLOCKED}, something, piece, went down`],
    ['stuck, lodged', `${GAGGING}, heaving, mouth`],
  ],
  distantConcepts: [
    [SILENT, `${GAGGING}, mouth (is )?(wide )?open, red, eating`],
    ['cant (get|bring|cough) (it|them) (up|out)', `${GAGGING}, mouth, throat, red`],
    ['something (in|into|from)', 'gag*, retch*, splutter*, cough*'],
  ],
  exceptions: `
    choking (hazards?|risks?|prevention|class*|course|first aid),
    between (gagging and choking|choking and gagging),
    gagging (vs|versus|from|the same as) choking, choking (vs|versus|from) gagging,
    ${WORRIED_ABOUT} choking,
    chok(es?|ing) (a (little|bit) |and \\w+ |sometimes )?(on|at|with|during|from) (my |the |a )?(\\w+ )?(let ?down|flow|teat)`,
};

const CHEST = `
  (?<!my )(ribs?|ribcage|chest|breastbone|sternum|collarbones?|throat|neck|tummy|stomach|belly)`;
const RETRACTING = `
  (suck*|pull*|cav*|sink*|sunk*|draw*|tug*|dip*|dent*) (right |way |deep )?in(side)?, inwards?,
  (go|goes|going) (right |way |deep )?(inside|in${CLAUSE_END}|in (when|with|each|every|deep*)),
  indraw*, hollow*, concave, caving, collaps*, heaving, see ?saw*, pumping, recess*, tug(s|ging),
  (in and out|up (and )?down) ~ (fast|hard|quick*), working ~ hard,
  (moving|going) ${ADVERBS}(fast|quick*), not (moving|rising|going)`;
const HARSH_NOISE =
  'honk*, bark(ing|y), croup(y|ing), crowing, whoop(s|ing(?! cough))?, seal, whistl*, rasp*, harsh';

export const BREATHING = {
  overrides: `
    (${FAILS}|no|stop|without) ${ADVERBS}${BREATH},
    (no|without|${FAILS} (get*|have)( any| enough)?) air(?! con| bubble),
    (no|${FAILS} (feel|find|hear|have) \\w+) (pulse|heartbeat),
    (not (think|sure|know|look|seem)|cant (tell|see|hear|feel)) ~ ${BREATH},
    (fast|rapid|quick|labou?red|shallow|heavy|weird|strange|funny|slow|raspy) ${BREATH}`,
  keywords: `
    ${BREATH}, breathless*, respirat*, inhal(es?|ing), exhal*, gasp*, wheez*, stridor, apno?ea,
    retract(ions?|ing), panting, crowing, puffing(?! (up|out)), to puff, winded, cpr, resuscitat*,
    (for|gulps? of) air, cough* ~ (until|till) ~ (red|vomit), lungs?,
    ([6-9]\\d|1\\d\\d) (times )?(a|per|in (a|one)) minutes, head bob*,
    grunt* (constantly|non ?stop|continuous*), see ~ ribs`,
  closeConcepts: [
    [CHEST, RETRACTING],
    ['suck*, pull*, draw*', '(ribs|chest|tummy|stomach|belly) in'],
    [
      'air',
      `${FAILS}, enough, get*, gulp*, catch*, need*, fight*, struggl*, tak*, draw*, pull*, suck*, short`,
    ],
    ['nostrils?, nose, nasal', 'flar*, widen*, wide, in and out'],
    [HARSH_NOISE, 'cough*, noises?, sounds?, like a'],
    ['oxygen, sats, saturation, o 2, spo 2, owlet', 'low, drop*, red, alarm*, [5-8]\\d, 9[0-2]'],
    [
      '(?<!my )(heart|heartbeat|heartrate)',
      'stop*, not, cant, racing, pounding, fast, slow, irregular, [2-3]\\d\\d',
    ],
    ['(?<=a |her |his )pulse', 'not, cant, racing, fast, slow, weak, faint'],
  ],
  exceptions: `
    ${BREATH} (is |seems |looks |sounds |and \\w+ (are )?)?${ADVERBS}(fine|normal|normally|ok|okay|well|easily|good),
    (no|not|without) (hav* )?(any )?(trouble|difficulty|problems?|issues?) (with )?${BREATH},
    (check*|watch*) (on )?(if |that |whether )?(${BABY} |his )?(is |are )?(still )?${BREATH},
    breathing (exercises?|techniques?|monitors?|room|space|bear|otter),
    (bad|sour|smelly|milk|my) breath, breath (smell*|stink*),
    (i|to) (\\w+ )?take (a |some )?(few )?(deep )?breaths?(?<!(struggl*|try*|fight*|hard) to (\\w+ ){2,4}\\w+),
    (minutes|moment|second|chance|time|room|skin|bottom|bum|(so|sure) (that )?${BABY}) (to |can )?breathe(?<!hard time to breathe),
    (can|will) ${BABY} (still )?breathe (in|while|when|with|under),
    (babies|newborns) (only |to )?breathe through, (learn*|class in|course in) (baby )?cpr,
    cpr (class*|courses?|training), hold* ${POSSESSIVE} breath for a (second|moment),
    (good|strong|of) lungs, lungs out, dogs? (is )?barking,
    (fresh|dry|cold|cool|warm|humid|night|open|trapped|less|by|(in|of|is) the) air,
    (swallow*|(?<!big )gulp(s|ing)?|suck* in|tak* in|burp*|bring*|spit up) ((a|lot|lots|loads|of|too|so|much|more|the|some) )*air,
    air (out|bubbles?|con*|purifier|quality|dry*|travel|fryer|freshener|flow|vents?|mattress|time|in (the|her|his) (bottle|teat|nipple|tummy|room))`,
};

const FACE = '(?<!my )(face|head|nose|mouth)';
const SOFT_OBJECT = `
  blankets?, pillows?, duvet, doona, quilt, comforter, covers, muslin, mattress, cushions?, bumper,
  bean ?bag, sofa, couch, (plastic|carrier|diaper) (bag|sack), plastic, polythene`;
const COVERED = `
  (was|got|had|found|fell) ~ (over|covering|under), covered, buried, pressed, wedged, squashed,
  squished, smushed`;

export const SUFFOCATION = {
  keywords: `
    suffocat*, smothered, strangl*, asphyx*,
    (wedged|trapped|stuck|pinned|caught|slid|slipped) (in |down )?between,
    found ~ (wedged|trapped|tangled|under (the|a|my|me)), bag (over|on) ~ (head|face),
    (rolled|lay|laid|lying|slept) (over )?(on|onto) (the baby|my baby|baby|him|her${CLAUSE_END}),
    i (rolled|lay|was lying) (over )?(on|onto) her,
    (rolled|woke|asleep|lay|laid|lying|was|slept) (up |over )?on top of ${BABY},
    (she|he|baby) was (\\w+ )?(under(neath)?|beneath) (me|my|him|us|the (pillow|duvet|covers|blanket)),
    (lying|laying|sleeping|sitting|lay|sat) (on|across|over) ${POSSESSIVE} (face|head)`,
  closeConcepts: [
    [COVERED, FACE, `${SOFT_OBJECT}, against (me|my)`],
    ['face ?down', `${SOFT_OBJECT}, water, still`],
    [
      'cord, string, ribbon, strap, cable, necklace, chain, wire, rope, thread, scarf, dupatta',
      'neck, throat',
      'a?round, tight*, tangled, caught, wrapped, twisted',
    ],
  ],
  exceptions:
    'suffocat* (risks?|hazards?), (i am|we are|(legs?|arms?|foot|feet)( \\w+){0,2}) (stuck|caught) between',
};
