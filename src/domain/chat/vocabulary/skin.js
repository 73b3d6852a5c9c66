import { ADVERBS, BECOMES, NOT, POSSESSIVE, UNUSUAL } from './common.js';

const DANGEROUS_COLOR = '(blue|gray|purple)';

export const SKIN_COLOR = {
  keywords: `
    ${DANGEROUS_COLOR}, ashen, ashy, dusky, mottl*, marbl(ed|ing), cyano*, colou?rless,
    (she|he|baby) (looks|is) ${ADVERBS}(washed out|waxy),
    (she|he|baby|skin|face) ${BECOMES} the (colou?r|shade) of, blueness,
    (very|really|so|deathly|extremely|suddenly|went|gone|turn*|looks?) pale, pale and, and pale,
    (went|gone|turned|turning|(she|he|baby) (is )?(look*|is)) ${ADVERBS}(\\w+ly |sheet )?white,
    white as, like a ghost, ghostly`,
  closeConcepts: [
    ['lips?', 'dark*, black, pale, white, discolou?r*, lilac, mauve, slate'],
    ['mouth, tongue, gums', 'dark*, black, discolou?r*, lilac, mauve, slate, white a?round'],
    [
      'skin, face, complexion, nail beds, nose',
      'lilac, mauve, slate, waxy, lacy, chalky, (turn*|gone|went|bec[ao]me) (dark|black)',
    ],
    [
      'colou?rs?',
      `${UNUSUAL}, lost, losing, drain*, bad(?= colou?r), (?<=colou?r is )(not good|off|gone|bad),
       (she|he|baby|lips|face) (is |has |keeps )?(turn*|chang*|gone|went)`,
    ],
  ],
  overrides: `no colou?r(?= in| at| \\.|$)`,
  exceptions: `
    (eyes?|diaper|poop|thermometer|egg|tongue(?= \\S+ white)) ((${BECOMES}|has|have|always|going to|change*|from|to) )+${ADVERBS}(dark |light )?(${DANGEROUS_COLOR}|pale|white),
    ${DANGEROUS_COLOR} (eyes?|eyed|diaper|poop|crying|cry|ones?|berr*|book|inhaler),
    out of the blue, gray area, blue (murder|moon), blue (and|or) (pink|green|yellow),
    (pink|green|yellow) (and|or) blue, (poop|hair|eyes?|milk|line) ~ colou?rs?,
    colou?rs? ~ (poop|hair|eyes?|milk), white (patch*|spots?|coating|bits|blisters?),
    (paint*|wear*) ~ ${DANGEROUS_COLOR}, in the dark, ${POSSESSIVE} favou?rite ${DANGEROUS_COLOR}`,
};

const SPOTS = `
  rash*, (?<!soft |bald |sweet )spots?, dots?, marks?, blotch*, specks?, speckl*, patch(es)?,
  freckles?, splotch*`;
const PRESSURE = 'press*, push*, stretch*, glass, tumbler';
const PERSISTING = `
  ${NOT} ~ (fad*|blanch*|chang* (colou?r|when|under|with)|disappear*|vanish*|lighten*|go* (away|white|pale)|turn* white),
  (stay*|remain*) (red|there|visible|put|under|with|through|when|even|the same),
  still (there|visible|show*|see)`;

export const NON_FADING_RASH = {
  keywords: 'non ?(blanch*|fading), (not|wont) blanch*, petechia*, purpur*, pin ?pricks',
  closeConcepts: [
    [
      SPOTS,
      'dark red, maroon, wine, burgundy, bruis*, pin ?(prick|point), under (the|her|his) skin',
    ],
    ['(glass|tumbler) test', 'fail*, still, stay*, positive, not pass*'],
  ],
  distantConcepts: [
    [PRESSURE, PERSISTING],
    [
      SPOTS,
      `press(ed|ing|ure)?, glass, tumbler, (i|we|you) push*, test, ${NOT} (\\w+ ){0,2}(fad(e|ing)|disappear*)`,
    ],
    [SPOTS, 'spread*, multiply*, appearing, more and more', 'fast, quickly, rapidly, minutes'],
  ],
};

export const ALLERGIC_REACTION = {
  keywords: `
    anaphyla*, epi ?pen, hives, welts, wheals, nettle rash, allergic reaction,
    (having|had) a (bad |severe )?reaction`,
  closeConcepts: [
    [
      'swollen, swell*, puff(ed|ing|y), balloon*, is huge, (blown|blew|blowing) up, twice the size',
      '(?<!my )(lips?|tongue|throat|face|mouth|eyes?|eyelids?)',
    ],
  ],
  distantConcepts: [
    [
      'peanut*, eggs?, nuts?, sesame, shellfish, fish, new formula, yogh?urt, dairy, cheese, wheat, soya?, sting',
      `${SPOTS}, bumps, lumps, swollen, red`,
      'all over, everywhere, spread*, raised, covered',
    ],
  ],
  exceptions: `
    (watch*|look*) for an allergic reaction, (does|would) an allergic reaction look`,
};
