import { ADVERBS, CLAUSE_END, UNUSUAL } from './common.js';

// Each of these is ordinary by itself. Two symptoms together, or one with an expression of alarm,
// is how a parent describes an ill baby without knowing the name of the sign.

export const MINOR_SYMPTOMS = [
  'drowsy, groggy, sluggish, (very|really|so|extra|super|and) sleepy, sleepier, sleepy (and|all day)',
  `(is|went|gone|goes|going|and) ${ADVERBS}(quiet|silent), (went|gone|very|really|so) still, (no|any) (sound|noise)`,
  'pale, blotchy, pasty, waxy, (turn*|chang*|gone|went) (an? )?(\\w+ )?colou?rs?, (her|his) colou?r',
  'fever, (feels?|is|and|gone) (\\w+ )?(hot|cold|freezing), clammy, shiver*, sweating',
  'jaundiced?, (skin|eyes|she|he|baby) (\\w+ ){0,2}yellow',
  'vomit, retching',
  'diarrhea',
  'rash, spots, dots, blotches, blisters',
  'swollen, swelling, puffy',
  'coughing, barking, croaky, rattl(y|ing), whistl*, rasp*',
  'gagging, spluttering',
  'star(es|ing), glassy, glazed, vacant, unfocused, confused, spaced out, (not|wont) (look* at me|focus*|get up)',
  'moan*, groan*, whimper*',
  'stiff, jerk*, twitch*, shaky, jittery, tremors?',
  'in (\\w+ )?(pain|agony), screams? (when|if) (i|we) (touch|move)',
  '(not|wont|barely|hardly) (really )?(feed*|eat*|drink*)',
];

export const EXPRESSIONS_OF_ALARM = `
  omg, oh (my )?god, hurry, urgent*, panic*, freaking,
  (i am|so|really) (scared|frightened|terrified), (please|pls|plz) help,
  (^|(?<=\\. ))help${CLAUSE_END}, (?<!(would|will|does|might|could|can|to|do) (\\w+ ){0,3})help$,
  suddenly, all of a sudden, getting worse, not (\\w+ ){0,2}(him|her) ?self,
  not (look |seem |sound |feel )?right, something is (wrong|off),
  (went|gone|going|looks?|acting|seems?|is) ${ADVERBS}(an? )?${UNUSUAL},
  never (seen|been like|done)`;

export const ORDINARY_USES = `
  (diaper|drool|heat|teething|milk) (rash|spots),
  (poop|hair|eyes|milk|line) (\\w+ ){1,4}colou?rs?, pale (yellow|green|brown), too (hot|cold),
  hot (or|and) cold,
  it (is|feels) (\\w+ )?(hot|cold|freezing|quiet),
  drowsy but awake, (down|crib|cot|bed) (when |while )?(she |he )?(is )?drowsy, sleepy cues,
  (by|settle|soothe|feed) (him|her) ?self, (a|has|have) colds?`;
