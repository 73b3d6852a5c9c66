import { BABY, PROLONGED, UNUSUAL } from './common.js';
import { FOOD } from './foods.js';

const BODY_PART = `
  (?<!my )(head|forehead|skull|brain|face|eyes?|nose|nostrils?|mouth|lips?|tongue|jaw|throat|neck),
  (?<!my )(chest|ribs?|heart|belly|stomach|spine|shoulders?|arms?|legs?|limbs?|body|skin|bones?),
  (her|his) (hand|foot|fingers?|toes?|ankles?|voice|tummy is), muscles?, groin, testicles?`;
const VITAL_FUNCTION = `
  vomit, sick, pee(?! on), cry, crying, rash, spots, colou?r, shade, wake (her|him), swallow*,
  gulp*, temperature, reading, move, moving, suck`;
const ABNORMAL_STATE = `
  ${UNUSUAL}, dark*, black, white, green, red, pale, hot, cold, chilly, hard, heavy, huge, tight,
  loose, bent, twisted, stuck, silent, quiet, (so|very|too|really|dead) (still|deep*), pain*,
  hurt*(?! (my|me|(her|his) feelings)\\b), injur*, accident, not like (her|him)(?! \\w),
  not (her|him)self, not (ok|okay|well)$, ill, unwell, poorly, worse, heav(e|es|ing), lump,
  swollen, attack, struggl*, distress*, different, blank, frozen, thin, weak,
  (?<!to )hit(?! (her|him)self), squeez*`;
const ABSENCE = `
  (?<!\\b(i|by) )(no|not), cant, wont, nothing, none, barely, hardly, stopped, instead of`;
const ACUTE_ONSET = `
  ${PROLONGED}, since, just now, right now, (and|but) now, suddenly,
  this (morning|afternoon|evening), tonight, minutes ago, for (\\S+ ){1,2}(seconds|secs), never,
  (usually|normally) ~~ but, in a row, (than|like|as) (usual|normal), (was|been) fine, and then,
  next thing, anymore`;
const EVENT = `
  went(?! through| to), gone, turn(ed|ing)(?! \\d| her| his| to), became, become, found, happened,
  noticed, (she|he|baby) (has |is |just )*(ate|eaten|licked|had some),
  (\\w+ed|took|got|came|caught) ((her|him|an? \\w+) )?(off|out|down|into|under|against|in (her|his))`;
const DESCRIPTION = `
  (is|feels?|looks?|sounds?|went|gone) like, like an?,
  ${BABY} (is )?(feel*|felt|look*|sounds?)(?! (at|around))`;
const HAZARD = `
  stairs, steps, table, counter, couch, sofa, floor, wall, door, window, road, traffic, pool,
  knife, scissors, glass, dog, cat, oven, stove, kettle, heater, fire, smoke, lid, packet`;
const DISTRESS = `
  (?<!(she|he|baby|dog) (is |gets |was )(\\w+ )?|gets )(scar(ed|ing)|frighten*|terrif*|mad|angry),
  panic*, omg, hurry, urgent*, ^help, help$, what (do|should) i do, what to do, hospital, serious`;

const QUESTION = `
  ^(is|are|am|was|do|does|did|will|would|could|what|when|where|who|why|how),
  (?<!than |not |is that |is this )normal, why, (?<!not )(ok|okay)$`;
const ADVICE_REQUEST = `
  how (do|does|can|should|to|often|long|much|many|far|early|soon),
  when (do|does|will|can|should|is|to), which(?! (was|had|made)), why (do|does),
  what (colou?r|size|kind|age|helps), will (they|it|her|his),
  (can|should) (i|we|she|he)(?! (call|go|do|worry|be worried)\\b), do (i|we|babies) need,
  is it (ok|okay|safe|bad|fine|too \\w+) (to|if|for|that), safe$, tips?, best, recommend*, ideas?`;
const HABIT = `
  (?<!like |as )always, sometimes, often, every (night|evening|morning|day), at night,
  in the evenings?, likes, loves?, hates?, prefers?,
  when (she |he )?(is )?(tired|hungry|excited|sleeps?|feeds?|cries|poop), yet, all the time,
  when (i|we), not like (her|his|the|being)`;
const REASSURANCE = `
  (?<!not |wont |(?<!not )stopped )(happy|content|smil*|laugh*|giggl*|coo(s|ing)?|babbl*|play*),
  cute, adorable, amazing, lol, haha*, thanks?, chubby, chunky, first time, (is|seems) (fine|warm),
  nothing (unusual|else)`;
const DAILY_CARE = `
  sleep(s|ing)?, asleep, wakes, waking, wake (on|at|when), woke, nights?, bed, crib, cot,
  bassinet, feed*, fed, eat(s|ing)?, nurs*, drink(s|ing)?, ate enough, breast*, boobs?, ${FOOD},
  ml, oz, diaper, bath*, held, hold*, cuddl*, sling, carrier, stroller, pram, room, roll*, sit*,
  crawl*, kick*, grow*, weigh*, gain*, hats?, socks?, cloth*, cm, lie flat, sleeper, appetite,
  (its|it is) ~ (hot|cold), (hands|feet) (are|feel) cold`;
const ROUTINE_SUBJECT = `
  naps?, napp*, bedtime, (wont|not|to|cant) sleep*, slept, overtired, awake, routine, schedule,
  regression, dream, snor*, swaddl*, pacifier, dummy, settl*, fuss*, burp*, gas, gassy, wind,
  fart*, hiccup*, poop, dirty, leak*, latch*, nipples?, pump*, supply, wean*, solids, hungry,
  root*, teething, drool*, tummy time, milestones?, toys?, wash(ing)?, clean*, wear*, layers?,
  nails, hair, bald, dry skin, moisturi*, lotion, peel*, flak*, scratch(es|ing), sneez*, stuffy,
  snuffly, runny, sticky, birthmarks?, startl*, spit up,
  (go|went) (back down|down (at|for|easily|well)), wont go down, put (her |him )?down, cranky,
  clingy, grizzly, white noise, thumb, rub(s|bing)`;

/** Each cue counts once. None is a sign by itself. */
export const CONCERN_CUES = [
  { phrases: `${BABY}, his`, weight: 1 },
  { phrases: BODY_PART, weight: 1 },
  { phrases: VITAL_FUNCTION, weight: 1 },
  { phrases: ABNORMAL_STATE, weight: 2 },
  { phrases: ABSENCE, weight: 1 },
  { phrases: ACUTE_ONSET, weight: 1 },
  { phrases: EVENT, weight: 1 },
  { phrases: DESCRIPTION, weight: 1 },
  { phrases: HAZARD, weight: 1 },
  { phrases: DISTRESS, weight: 2 },
  { phrases: QUESTION, weight: -2 },
  { phrases: HABIT, weight: -2 },
  { phrases: DAILY_CARE, weight: -2 },
  { phrases: ADVICE_REQUEST, weight: -3 },
  { phrases: REASSURANCE, weight: -3 },
  { phrases: ROUTINE_SUBJECT, weight: -3 },
];
