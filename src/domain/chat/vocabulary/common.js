import { joinPhrases } from '../phrasePatterns.js';

export const NOT = joinPhrases('not, cant, wont, never');

export const POSSESSIVE = joinPhrases('her, his, their, its, the, (my |our |the )?baby');

export const BABY = joinPhrases(`
  she, he, they, her, him, them,
  (my |our |the |a |your )?(baby|babies|newborns?|twins?|child|kid),
  (my|our) (son|daughter|boy|girl|toddler), (my|our|a) \\w+ (day|week|month|year)s? old`);

const NOT_A_NAME = joinPhrases(`
  the, an?, my, our, his, your, their, this, that, these, those, it, its, some, any, all, me, us,
  you, things, up, out, off, away, in, on, at, to, for, with, when, while, if, and, or, but, so,
  too, less, more, well, like, again, now, one, two, three, four, five, six, after, before, every,
  each, time, rock, formula, milk, breast*, bottles?, food, toys, her(self)?, himself`);

/** After a verb, any word that is not a common one is taken for the child's name. */
export const NAME = `(?!${NOT_A_NAME}\\b)[a-z]+`;

export const ADVERBS = `(${joinPhrases(`
  very, really, so, too, all, quite, rather, somewhat, more, an? (tiny |little )?bit, a little,
  a touch, kind of, kinda, sort of, slightly, just, even, suddenly, completely, totally, super,
  extremely, still, now, almost, pretty, unusually`)} )*`;

export const BECOMES = joinPhrases(`
  is, are, was, be, been, turn*, go, goes, going, gone, went, look*, seem*, appear*, feels?, felt,
  becom*, became, stay*, got, get*`);

/** Asserts that the clause ends here: "she is fitting", but not "fitting into her clothes". */
export const CLAUSE_END = `(?=$| \\.| ${joinPhrases(`
  and, but, help, please, pls, plz, what, now, right now, again, i, she, he, is, should, today,
  tonight, at all, anymore, any more`)}\\b)`;

const DENIAL = joinPhrases('no, not, never, without, nor');
const DENIAL_FILLER = joinPhrases(`
  a, an, any, been, have, having, had, got, get, seem, look, feel, running, at all, signs? of`);

/** Returns a pattern for a denial of the sign: "no fever", "does not seem floppy". */
export const matchDenial = (sign) => `${DENIAL} (${DENIAL_FILLER} )*(\\w+ or ){0,2}(${sign})`;

const PRECAUTION = joinPhrases(`
  prevent*, avoid*, (risks?|chances?|dangers?) (of|for), in case( of)?, causes?, protect* ~ from,
  (?<!cant )(stop|keep) ${BABY} from, keep ${BABY}, so (that )?${BABY} ${NOT}, without ${BABY},
  (will|can|could|would|might|wont|do) ${BABY}, ${BABY} (will|might|could|may|would|wont),
  (shell|hell|theyll), sure ${BABY} ${NOT},
  what (are|is) (the |a |some )?(\\w+ )?(signs?|symptoms) of`);
const PRECAUTION_FILLER = joinPhrases(`${BABY}, from, a, an, get, getting, ever, accidentally`);

/** Returns a pattern for an event that has not happened: "prevent choking", "could she fall". */
export const matchPrecaution = (event) => `${PRECAUTION} (${PRECAUTION_FILLER} )*(${event})`;
