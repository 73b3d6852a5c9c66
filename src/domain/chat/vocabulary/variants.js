import { BABY } from './common.js';

/** Contractions, slang, regional words and misspellings. Replacements run in this order. */
export const VARIANTS_BY_CANONICAL_FORM = {
  'she is': 'shes',
  'he is': 'hes',
  'they are': 'theyre',
  'i am': 'im',
  'i have': 'ive',
  'there is': 'theres',
  'something is': 'somethings',
  'what is': 'whats, wats',
  'going to': 'gonna',
  'wake up': 'wakeup',
  are: 'r',
  just: 'jus, jst',
  'want to': 'wanna',
  'how much': 'hw much, how mch, how muc, how mich, how mutch, howmuch, hw mch',
  cant: 'cannot, can not, can t, cnt, couldnt, could not, cannae, (nobody|no one) can',
  wont: 'will not, won t, wnt, wouldnt, would not',
  not: `
    (is|are|was|were|do|does|did|has|have|had|ai)(nt|n t), (do|does|did|has|have|had) not, dosent,
    doesent, dosnt, no longer, nt, no(?= (wake|want|eat|drink|move|respond|stop|take)\\b)`,
  and: 'n, nd',
  baby: 'babys, bub, bubs, bubba, bby, babe, bairn, lo, little one, wee one, infant, babby',
  myself: 'my self, meself',
  blue: 'blu, bleu, bule, bluish, blueish, bluey',
  gray: 'grey, gr[ae]yish',
  purple: 'purplish, purpleish, purply, violet',
  green: 'greenish, greeny, gren',
  breathing: 'brething, breathin, breeving, breeding, brthing',
  seizing: 's(ie|ee|ea|e)zing',
  seizure: 'seizures, s(ie|ee|e|ea|ei|i)[sz](ure|er|ur)s?',
  fever: 'fevers, feverish, febrile, fevr, feaver, fevor, feever, fver, feverr, pyrexia',
  temperature: 'temps?, temperatures, tmp',
  'soft spot': 'fontanel*, softspot, soft (spots|bit|part|patch)',
  diaper: 'diapers, napp(y|ies|ie|ys), di?apers?, dipers?, daipers?',
  poop: 'poo(s|ed|h|ing|ps|ped|ping|py|ey)?, stools?, bowel movements?, bm',
  pee: 'pee(s|d|ing), wee(s|ing)?, (?<=not )weed, urine, urinat*, pipi',
  vomit: `
    vomit*, vom(med|ming)?, puk(e|es|ed|ing), barf*, spew*, (throw*|threw|chuck*|sick(ed|ing)) up,
    (been|being) sick`,
  'spit up': 'spit(s|ting) up, spat up, spitup, posset*, (bring*|brought) up',
  tylenol: 't[yi][ln]+[aeio]?[ln]+[aeo]l+',
  calpol: '[ck]al+ ?p[oau]l+',
  benuron: 'ben u ron',
  hours: 'hour, hrs?, h',
  minutes: 'minute, mins?',
  ml: 'mls, millilit(er|re)s?, mils?, cc',
  mg: 'mgs, milligram*',
};

/** Pairs of phrases and a replacement, which put a negation directly before its verb. */
export const GRAMMAR_REWRITES = [
  // "why wont she eat" → "why she wont eat"
  [
    `why (?<negation>cant|wont|not) (?<subject>(?!her )${BABY}|(?!(her|his|the|my) )\\w+)`,
    'why $<subject> $<negation>',
  ],
  // "not seem to be eating" → "not eating"
  [
    '(?<negation>not|cant|wont|barely|hardly)( really| even| been| be| (seem*|appear*) to)+',
    '$<negation>',
  ],
  ['(unable|not (seem )?able|not managing|no (energy|strength)) to', 'cant'],
];

/** A word within one edit of these, or of a medicine's name, is read as that word. */
export const SPELLING_TARGETS = `
  breathing, breathe, gasping, wheezing, struggling, stopped, choking, choked, suffocating,
  seizure, convulsing, convulsion, twitching, unconscious, unresponsive, responding, lethargic,
  floppy, fontanelle, bulging, swallowed, swollen, bleeding, vomiting, vomited, projectile,
  temperature, thermometer, celsius, fahrenheit, degrees, drowning, poison, battery, magnet,
  bleach, purple, dropped, inconsolable, dehydrated, suicidal, suicide, overdose, anaphylaxis,
  allergic, accidentally, refusing, medicine, medication, antibiotic, dosage, vitamin, meningitis,
  jaundice, infection, diarrhea, eczema, pneumonia`;

/** Correct words that are close to a spelling target and must stay as they are. */
export const SIMILAR_VALID_WORDS = `
  breath, breaths, breathed, breather, breaching, breeding, grasping, gaping, gassing, wheeling,
  snuggling, strangling, smuggling, shrugging, stepped, stooped, stomped, stopper, shopped,
  slopped, cooking, cooked, choke, chokes, choker, chowed, chowing, flappy, bugging, budging,
  bulking, blending, bleeping, drowsing, droning, downing, prison, buttery, batter, beach, breach,
  blanch, dripped, drooped, dropper, drops, decrees, injection, meditation, meditations,
  mediation, reusing, refuting, resounding, responsive, convention, conversion, confusion,
  confusing, consulting, conclusion, concussion, convincing, compulsion, overdone, temperate,
  aspiring, mental, metal, gravel, clarity, protective, projecting, projection, unison, abide,
  ashton, camila, camilla`;
