import { joinPhrases } from '../phrasePatterns.js';
import { ADVERBS, BABY, BECOMES } from './common.js';

// The harmless uses of a danger word that apply to every vocabulary.

const DENIAL_FILLER = joinPhrases(`
  a, an, any, been, have, having, had, got, get, seem, look, feel, running, turn*, going, gone,
  at all, signs? of`);
const DENIAL = `(no|not|without|nor)( ${DENIAL_FILLER})*( (?!\\w+ing )\\w+ or| (cough|wheez)ing or){0,2}`;

const PRECAUTION = joinPhrases(`
  prevent*, avoid*, (risks?|chances?|dangers?) (of|for), in case( of)?, (?<!what (\\w+ )?)causes?,
  protect* ~ from, (?<!cant )(stop|keep) ${BABY} from, so (that )?${BABY} (not|cant|wont),
  without ${BABY}, (?<!\\w )(will|can|could|would|might|wont|do) ${BABY},
  (?<!why )(will|would) ${BABY}, ${BABY} (will|might|could|may|would), shell, hell, theyll,
  make sure ${BABY} (not|cant|wont), what (are|is) (the |a |some )?(\\w+ )?(signs?|symptoms) of,
  (watch*|look*) out for`);
const PRECAUTION_FILLER = joinPhrases(`${BABY}, from, a, an, get, getting, ever, accidentally`);

/** Matches the words before something that has not happened: "no fever", "prevent choking". */
export const DENIAL_OR_PRECAUTION = `${DENIAL}$, ${PRECAUTION}( ${PRECAUTION_FILLER})*$`;

/** Adjectives that are signs only when they describe the baby. */
export const STATE = joinPhrases(`
  blue, gray, purple, pale, dark, floppy, limp, loose, weak, stiff, rigid, tight, dull, hot, cold,
  freezing, boiling, burning, quiet, swollen, dazed, drowsy, sleepy, groggy, letharg*, confused,
  shaking, shaky, broken, dead, dying, died, collapsed`);

const OBJECT = joinPhrases(`
  hats?, brims?, socks?, cloth(es|ing)?, outfits?, (sleep)?suits?, onesies?, vests?, swaddles?,
  sacks?, bags?, wraps?, sheets?, blankets?, bedding, mattress, curtains?, blinds?, towels?,
  bibs?, zip*, straps?, toys?, bunny, teddy, pacifiers?, dumm(y|ies), bottles?, teats?, pump,
  suction, let ?down, latch, milk, formula, water, coffee, tea, cheese, carrots?, potato*, cups?,
  spoons?, box, lights?, lamp, screen, phone, monitor, machine, battery, stroller, pram,
  (bed)?room, nursery, house, walls?, paint, weather, bath, lines?, stripes?, strip, indicator,
  noise, hair, veins?, birthmarks?, routine, schedule, naps?, bedtime`);
const PARENT = joinPhrases(`
  i, we, am i, my (arms?|legs?|back|neck|wrists?|hands?|feet|eyes|body|breasts?|boobs?|nipples?)`);
const LINKING_WORDS = `((${BECOMES}|am|feeling|has|have|keeps?|comes?|came|always|usually) )*${ADVERBS}`;
const BABY_SUBJECT = '(she|he|baby|lips?|skin|face|body|and)';
const MODIFIER = `(sun|sleep|sleeping|night|baby|blackout|breast|gray|or (the )?\\w+)`;

/** "The swaddle is loose", "I feel weak", "a floppy hat"; but not "after the bath went floppy". */
export const STATE_OF_SOMETHING_ELSE = `
  (?<!(after|in|during|having|had|with|from|under) (\\w+ )?)${OBJECT} (?=\\w+ )(?!(?!died)${STATE} )${LINKING_WORDS}${STATE}(?<!was (\\w+ )?too hot)(?! and so),
  ${PARENT} ${LINKING_WORDS}(?!dead|died|collapsed)${STATE},
  (?<!\\b${BABY_SUBJECT} ${LINKING_WORDS})${STATE}(?= (${MODIFIER} )?${OBJECT}\\b)(?<!hot|boiling)`;
