import { ADVERBS, BABY, CLAUSE_END, matchDenial, matchPrecaution, NOT } from './common.js';

const SPOTS = '(rash*|(?<!soft )spots?|dots?|marks?|blotch*|pin ?pricks?|specks?|patches)';
const FADE = '(fad(e|es|ing)|blanch*|disappear*|vanish*|go(es|ing)?|lighten*|turn* white|chang*)';
const PRESSURE = '(press*|push*|stretch*|glass|tumbler)';

export const NON_FADING_RASH = {
  signs: `
    ${SPOTS} ~~ ${NOT} (\\w+ ){0,2}(fad(e|ing)|blanch*), ${NOT} ~ ${FADE} ~ ${PRESSURE},
    ${PRESSURE} ~~ ${NOT} ${FADE}, non ?(blanch*|fading), fail* ~ (glass|tumbler) test,
    (glass|tumbler) test ~ (fail*|still|stay*), petechia*, purpur*,
    (stay*|remain*|still (there|visible|show*|see)) ~ (under|through|with|when) ~ ${PRESSURE},
    ${SPOTS} ~~ ${PRESSURE} ~ (stay*|still),
    (purple|dark red|bruise like|pin ?prick) (\\w+ )?${SPOTS}, ${SPOTS} ~ (purple|like bruis*),
    pin ?pricks, ${SPOTS} ~ spreading (really |very |so )?(fast|quickly|rapidly),
    ${SPOTS} ~~ (press(ed|ing)?|glass|tumbler),
    (press(ed|ing)?|glass|tumbler) ~~ (rash*|spots|dots|blotch*),
    ${SPOTS} ~~ (when|if) (i|we|you) push`,
};

export const SOFT_SPOT = {
  keywords: `
    soft spot ~~ (bulg*|swollen|swell*|sunk*|sink*|raised|puff*|tense|stick* (out|up)|pop*|push* (out|up)|protrud*|dent*|dip*|caved|domed|poking|outwards?|tight|full|hard|firm|bump|lump|hollow),
    (bulg*|swollen|swelling|sunken|raised|tense|protruding) ~ (soft spot|top of (her|his|the) head),
    head (is|looks|seems) ${ADVERBS}(bulging|swollen|puff*|sunken|sticking (up|out)),
    dip (on|in) (top of )?(her|his) head ~ (bump|bulg*|raised|deeper|sunk*)`,
  exceptions: matchDenial('bulg*|sunken|swollen'),
};

const VOMIT = '(vomit|spit up|sick)';

export const VOMITING = {
  keywords: `
    (green|red|black) ~ ${VOMIT}, ${VOMIT} ~~ (green|like (spinach|grass|pesto|pea soup)),
    ${VOMIT} (is|was|looks|had|has|with) (\\w+ )?(red|black|brown), bile, bilious, projectile,
    coffee grounds, ${VOMIT} ~ (forceful*|violent*|across the room|shoot*|shot),
    (forceful*|violent*) ${VOMIT},
    ${NOT} (keep*|kept|hold*) (anything|any \\w+|milk|feeds?|fluids|a feed|food|formula) down,
    (keep*|kept) nothing down, ${NOT} keep* down, nothing (stays|is staying) down,
    (wont stop|cant stop|keeps|constantly) vomit,
    vomit ~ (everything|every feed|all (day|night)|non ?stop|([4-9]|\\d\\d|four|five|six) times),
    vomit ~ diarrhea, diarrhea ~ vomit, poop ~ (jelly|jam),
    (white|chalky|clay colou?red|red|black) (tarry )?poop,
    poop (is|was|looks) ${ADVERBS}(white|chalky|clay|(bright |dark )?red),
    (belly|tummy|stomach|abdomen) ~ (swollen|distended|rock hard|hard and (huge|big|tender|bloated)),
    (swollen|distended) (\\w+ ){0,2}(belly|tummy|stomach|abdomen|testicles?|scrotum),
    (everything|every feed|whole feeds?) ~ (com*|came) (straight |right )?back up`,
  exceptions: `
    green (\\w+y )?(poop|diaper|beans?|veg*|peas|snot|puree),
    (poop|diaper|snot) (is |are |was |looks? |turned )?(\\w+ )?green,
    ${matchDenial('green|projectile|bile|forceful*|vomit|diarrhea')}`,
};

export const SEEMS_SERIOUSLY_ILL = {
  keywords: `
    something is (very|really|seriously|terribly) wrong,
    (is|looks|seems) (very|really|seriously|so) (ill|unwell|sick|poorly)(?! of),
    (go|going|take ${BABY}|rush*( ${BABY})?) to (the )?(er|a and e|emergency|urgent care),
    (need|should) ~ (go|take ${BABY}) to (the )?hospital, cold and clammy, clammy and cold,
    (body|chest|tummy|she|he|baby) (is|feels) ${ADVERBS}(ice cold|freezing cold|cold to (the )?touch),
    hypotherm*, sepsis, septic, meningitis, cant (get|keep) ${BABY} warm,
    ${NOT} warm (${BABY} )?up${CLAUSE_END},
    (body|chest|she|he|baby) feels (very|really|so|unusually) cold`,
  exceptions: `meningitis (b )?(vaccin*|jabs?|shots?), ${matchPrecaution('hypotherm*')}`,
};
