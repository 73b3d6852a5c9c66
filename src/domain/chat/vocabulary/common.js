import { joinPhrases } from '../phrasePatterns.js';

export const NOT = joinPhrases('not, cant, wont, never');

/** Before a verb, says that a function is absent or nearly so. */
export const FAILS = joinPhrases('not, cant, wont, never, stopped, stops, quit, barely, hardly');

export const INABILITY = joinPhrases(`
  cant, hard, harder, difficult*, impossible, struggl*, trouble, tough, ages, forever, fail*,
  effort, not easy, slow`);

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

export const CAREGIVER = joinPhrases(`
  i, we, husband, hubby, wife, partner, boyfriend, bf, girlfriend, ex, dad, father, m[ou]m, mother,
  grand*, someone, (baby)?sitter, nanny, maid, toddler, brother, sister`);

export const WORRIED_ABOUT = `(worr*|nervous|anxious|scared|afraid|terrified|fear|paranoid) (of|about)( ${BABY})?`;

export const LIMB = '(?<!my )(arms?|legs?|limbs?|body|hands?|fists?|feet|foot|muscles?)';

export const UNUSUAL = joinPhrases(`
  funny, strange*, weird*, odd*, wrong, unusual*, abnormal*, unnatural*, awful, terrible, dreadful,
  horrible, scary, not (look |seem |sound |feel )?(right|normal)`);

/** Six hours or more. */
export const PROLONGED = joinPhrases(`
  ([6-9]|[1-9]\\d|six|seven|eight|nine|ten|eleven|twelve|\\w+teen|twenty( four)?)(\\.\\d)? hours,
  (for|in|many) hours, (all|whole|entire|full|half a|most of the) day, all (morning|afternoon),
  today, (a|\\d|two|three) days?, since \\d+(?! (weeks?|months?|minutes)),
  (since|from) (\\S+ ){0,2}(yesterday|night|morning|evening|afternoon|noon|breakfast|midnight|lunch*|dinner|bedtime|\\w+day)`);
