import { ADVERBS, BABY, BECOMES, CLAUSE_END, NOT } from './common.js';

export const CALL_FOR_HELP = {
  keywords: `
    (call*|dial*|ring*|rang|phon*) (911|999|112|108|000|triple zero), ^(911|999|sos), ambulance,
    paramedics?, (is|its|is this|is it|have) an emergency, ^emergency${CLAUSE_END},
    medical emergency, (somebody|someone) help(?! me (with|understand|figure)),
    save (my baby|her|him)${CLAUSE_END}`,
};

/** The few words of other languages that a bilingual parent is most likely to fall back on. */
export const FOREIGN_DANGER_WORDS = {
  keywords: `
    (no )?respir[ae]r?, atmet, saa?ns, behosh, daura, jhatke, neela, inconscient*, bewusstlos,
    desmay*, ahog*, morad[oa]s?, azul(es)?, se cayo, gir ga(ya|yi)`,
};

const BULGING = `
  bulg*, swollen, swell*, raised, puff*, tense, taut,
  (stick*|stuck|push*|pok*|com*|stand*) (out*|up), pop*, protrud*, dome*, outwards?`;
const SUNKEN = 'sunk*, sink*, caved, hollow, depressed, deeper, (gone|going) in*';

export const SOFT_SPOT = {
  keywords: `soft spot (${BECOMES}|has)(?! (\\w+ )?(fine|normal|ok|okay|flat|for|clos*|puls*|mov*|open|supposed|meant)\\b)`,
  closeConcepts: [
    ['top of (her|his|the) head, skull, head (is|looks|seems)', `${BULGING}, ${SUNKEN}`],
  ],
  distantConcepts: [
    [
      'soft spot, dip (on|in) (top of )?(her|his) (head|skull)',
      `${BULGING}, ${SUNKEN}, dent*, dip*, tight, full, hard, firm, bump, lump, high*`,
    ],
  ],
};

const VOMIT =
  'vomit, spit up, sick, (com*|came) (straight |right )?back (up|out), milk ~ com* out, brought back';
const FORCEFUL =
  'forceful*, force, violent*, across the room, shoot*, shot, fountain, hit the wall';

export const VOMITING = {
  keywords: `
    bile, bilious, projectile, coffee grounds, (wont stop|cant stop|keeps|constantly) vomit,
    ${NOT} (keep*|kept|hold*) (anything |any \\w+ |milk |feeds? |fluids |a feed |food |formula )?down,
    (keep*|kept) nothing down, nothing (stays|is staying|will stay) down,
    (everything|every feed|whole feeds?) ~ (com*|came) (straight |right )?(back|out)`,
  closeConcepts: [
    [VOMIT, `${FORCEFUL}, red, black, brown, (bright|neon) yellow`],
    [
      'vomit',
      `everything, (every|each) (feed|time|bottle), all (day|night), non ?stop, continuous*,
       repeated*, again and again, ([4-9]|\\d\\d|four|five|six|seven|many) times, diarrhea`,
    ],
  ],
  distantConcepts: [
    [VOMIT, 'green, lime, khaki, olive, (like|colou?r of) (spinach|grass|pesto|peas?)'],
  ],
  exceptions: `
    green (\\w+y )?(poop|diaper|beans?|veg*|peas|snot|puree), sick (of|and tired),
    (goes|turns) red, my (black|red|green|brown),
    (poop|diaper|snot) (is |are |was |looks? |turned )?(\\w+ )?green`,
};

export const ABDOMEN = {
  closeConcepts: [
    ['poop', 'jelly, jam, white, chalk*, clay, putty, red, maroon, black, tar, tarry'],
    ['red (streaks?|specks?|stains?|flecks?)', 'diaper'],
    ['diarrhea', '([6-9]|\\d\\d|six|seven|eight|ten|many) times, non ?stop, continuous*, all day'],
    [
      'swollen, distended, rock hard, like a drum, (hard|huge|big|tight) and (huge|big|hard|tender|bloated)',
      '(?<!my )(belly|tummy|stomach|abdomen)',
    ],
    ['testic*, scrotum, his balls?, groin, hernia', 'swollen, swelling, distended, hard, dark'],
    ['stump, navel, belly button, umbilic*', 'red*, pus', 'spread*, smell*, swollen, hot'],
  ],
  exceptions: `
    (go*|turn*|went|gets?) (\\w+ )?red, red (in the )?face*,
    white (noise|vests?|cloth*|bits|seeds|curds)`,
};

export const SEEMS_SERIOUSLY_ILL = {
  keywords: `
    something is (very|really|seriously|terribly) wrong, sepsis, septic, meningitis, hypotherm*,
    (is|looks|seems) (very|really|seriously|so|terribly) (ill|unwell|sick|poorly|crook|serious)(?! of),
    (go|going|take ${BABY}|rush*( ${BABY})?) to (the )?(er|ed|a and e|emergency|casualty|urgent care),
    (need|should) ~ (go|take ${BABY}) to (the )?hospital, cant (get|keep) ${BABY} warm,
    ${NOT} warm(ing)? (${BABY} )?up${CLAUSE_END}, soak* ~ pads? ~ hours,
    (body|chest|tummy|she|he|baby) (feels|is|has gone) (very|really|so|unusually) cold`,
  closeConcepts: [
    ['clammy', 'cold'],
    [
      `${ADVERBS}(ice cold|icy|stone cold|freezing cold), like (an? )?(block of )?ice, cold to (the )?touch`,
      'body, chest, tummy, skin, she, he, baby',
    ],
  ],
  exceptions: 'meningitis (b )?(vaccin*|jabs?|shots?)',
};
