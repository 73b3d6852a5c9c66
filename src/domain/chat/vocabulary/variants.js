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
  everything: 'every thing',
  anything: 'any thing',
  'wake up': 'wakeup',
  are: 'r',
  just: 'jus, jst',
  'want to': 'wanna',
  'how much': 'hw much, how mch, how muc, how mich, how mutch, howmuch, hw mch',
  cant: 'cannot, can not, can t, cnt, couldnt, could not, cannae, (nobody|no ?one) can',
  wont: 'will not, won t, wnt, wouldnt, would not',
  not: `
    (is|are|was|were|do|does|did|has|have|had|ai)(nt|n t), (do|does|did|has|have|had) not, dosent,
    doesent, dosnt, no longer, nt, no(?= (wake|want|eat|drink|move|respond|stop|take)\\b),
    (?<=\\bis )no(?= \\w+ing\\b)`,
  and: 'n, nd',
  baby: 'babys, bub, bubs, bubba, bby, babe, bairn, lo, little one, wee one, infant, babby',
  myself: 'my self, meself',
  blue: 'blu, bleu, bule, bluish, blueish, bluey',
  gray: 'grey, gr[ae]yish',
  purple: 'purplish, purpleish, purple?y, violet',
  green: 'greenish, greeny, gren, greenie',
  breathing: 'bree?thing, breathin, breeving, breeding, brthing',
  breathe: 'breeth*, breth, breve, breav',
  dying: 'diying, dieing, dyeing',
  fell: 'fel',
  seizing: 's(ie|ee|ea|e)zing',
  seizure: 'seizures, s(ie|ee|e|ea|ei|i)[sz](ure|er|ur)s?',
  fever:
    'fevers, feverish, febrile, fevr, feaver, fevor, feever, fver, feverr, pyrexia, fiebre, fievre, fieber, bukh?aa?r',
  temperature: 'temps?, temperatures, tmp',
  'soft spot': 'fontanel*, softspot, soft (spots|bit|part|patch|area|place)',
  diaper: 'diapers, napp(y|ies|ie|ys), di?apers?, dipers?, daipers?, pampers?',
  diarrhea: 'diarrhoea, (loose|watery) motions?, the runs',
  poop: 'potty(?! train), poo(s|ed|h|ing|ps|ped|ping|py|ey)?, stools?, bowel movements?, bm',
  pee: 'pee(s|d|ing), wee(s|ing)?, (?<=(not|has|is|only|he|she) )weed, urine, urinat*, pipi, susu, pass* water',
  vomit: `
    vomit*, vom(med|ming)?, puk(e|es|ed|ing), barf*, spew*, (throw*|threw|chuck*|sick(ed|ing)) up,
    (been|being) sick, chunder*, hurl(ed|ing)`,
  'spit up': 'spit(s|ting) up, spat up, spitup, posset*, (bring*|brought) up',
  tylenol: 't[yi][ln]+[aeio]?[ln]+[aeo]l+, t(ie|y) len (all|ol)',
  calpol: '[ck](al+|ow) ?p[oau]l+e?',
  benuron: 'ben u ron',
  hours: 'hour, hrs?, h',
  minutes: 'minute, mins?',
  ml: 'mls, millilit(er|re)s?, mils?, cc',
  mg: 'mgs, milligram*',
};

/** Pairs of phrases and a replacement, for variants that depend on the neighboring words. */
export const PHRASE_REWRITES = [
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
  // Dictation and autocorrect turn a sign into another valid word.
  ['(?<=(wont|cant|not|to) )weak(?= (up|her|him))', 'wake'],
  ['(?<=(turn*|go*|went|is|are|looks?) )blew', 'blue'],
  ['(?<=high |has |has a )fiver', 'fever'],
  ['(?<=(having|had) an? )(caesar|ceasar|cesar)', 'seizure'],
  // "temperature 385" and "temperature 38 5" lack the decimal point.
  [
    '(?<=(temperature|fever) (is |of )?)(?<whole>3\\d|4[0-2]|10\\d) ?(?<tenths>\\d)',
    '$<whole>.$<tenths>',
  ],
  ['(?<=(is|was) )like (?<adverb>really|very|super|so|all)', '$<adverb>'],
  ['(?<prefix>un|in|de) (?<root>responsive|conscious|consolable|hydrated)', '$<prefix>$<root>'],
  ['(unable|not (seem )?able|not managing|no (energy|strength)) to', 'cant'],
];
