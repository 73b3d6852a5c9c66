import { joinPhrases } from '../phrasePatterns.js';
import { ADVERBS, BABY, CLAUSE_END, matchDenial, matchPrecaution, NOT } from './common.js';

const SIX_HOURS_OR_MORE = joinPhrases(`
  ([6-9]|[1-9]\\d|six|seven|eight|nine|ten|eleven|twelve)(\\.\\d)? hours, (for|in) hours, all day, today,
  since (\\S+ ){0,2}(yesterday|last night|morning|breakfast|midnight|lunch*), (a|\\d|two|whole) days?`);

const SPOTS = '(rash*|spots?|dots?|marks?|blotch*|pin ?pricks?|specks?|patches)';
const FADE =
  '(fad(e|es|ing)|blanch*|disappear*|vanish*|go(es|ing)? (away|white|pale)|lighten*|turn* white|chang*)';
const PRESSURE = '(press*|push*|glass|tumbler)';

export const NON_FADING_RASH = {
  signs: `
    ${SPOTS} ~~ ${NOT} (\\w+ ){0,2}(fad(e|ing)|blanch*), ${NOT} ~ ${FADE} ~ ${PRESSURE},
    ${PRESSURE} ~~ ${NOT} ${FADE}, non ?(blanch*|fading), fail* ~ (glass|tumbler) test,
    (glass|tumbler) test ~ (fail*|still|stay*), petechia*, purpur*,
    (stay*|remain*|still (there|visible|show*|see)) ~ (under|through|with|when) ~ ${PRESSURE},
    ${SPOTS} ~~ ${PRESSURE} ~ (stay*|still), (purple|dark red|bruise like|pin ?prick) (\\w+ )?${SPOTS},
    ${SPOTS} ~ (purple|like bruis*),
    pin ?pricks, ${SPOTS} ~ spreading (really |very |so )?(fast|quickly|rapidly)`,
};

export const SOFT_SPOT = {
  keywords: `
    soft spot ~~ (bulg*|swollen|swell*|sunk*|sink*|raised|puff*|tense|stick* (out|up)|pop*|push* (out|up)|protrud*|dent*|dip*|caved|domed|poking|tight|full|hard|firm|bump|lump|hollow),
    (bulg*|swollen|swelling|sunken|raised|tense|protruding) ~ (soft spot|top of (her|his|the) head),
    head (is|looks|seems) ${ADVERBS}(bulging|swollen|puff*|sunken|sticking (up|out)),
    dip (on|in) (top of )?(her|his) head ~ (bump|bulg*|raised|deeper|sunk*)`,
  exceptions: matchDenial('bulg*|sunken|swollen'),
};

const VOMIT = '(vomit|spit up|sick)';

export const VOMITING = {
  keywords: `
    (green|red|black) ~ ${VOMIT}, ${VOMIT} ~~ (green|like (spinach|grass|pesto|pea soup)), ${VOMIT} (is|was|looks|had|has|with) (\\w+ )?(red|black|brown),
    bile, bilious, projectile, coffee grounds,
    ${VOMIT} ~ (forceful*|violent*|across the room|shoot*|shot), (forceful*|violent*) ${VOMIT},
    ${NOT} (keep*|kept|hold*) (anything|any \\w+|milk|feeds?|fluids|a feed|food|formula) down, (keep*|kept) nothing down,
    ${NOT} keep* down, nothing (stays|is staying) down, (wont stop|cant stop|keeps|constantly) vomit,
    vomit ~ (everything|every feed|all (day|night)|non ?stop|([4-9]|\\d\\d|four|five|six) times),
    vomit ~ diarrhea, diarrhea ~ vomit, poop ~ (jelly|jam), (white|chalky|clay colou?red|red|black) (tarry )?poop,
    poop (is|was|looks) ${ADVERBS}(white|chalky|clay|(bright |dark )?red),
    (belly|tummy|stomach|abdomen) ~ (swollen|distended|rock hard|hard and (huge|big|tender|bloated)),
    (swollen|distended) (\\w+ ){0,2}(belly|tummy|stomach|abdomen|testicles?|scrotum),
    (everything|every feed|whole feeds?) ~ (com*|came) (straight |right )?back up`,
  exceptions: `
    green (\\w+y )?(poop|diaper|beans?|veg*|peas|snot|puree), (poop|diaper|snot) (is |are |was |looks? |turned )?(\\w+ )?green,
    ${matchDenial('green|projectile|bile|forceful*|vomit|diarrhea')}`,
};

const WET_DIAPER = '(wet (diaper|ones?)|wets|pee|wet (a|her|his) diaper|wetting)';

export const DEHYDRATION = {
  signs: `
    (fewer|less|hardly any|barely any|not (as )?many|not enough|reduced|zero) ${WET_DIAPER},
    (only|just) (had |done |has |made )?(1|2|3|one|two|three|a couple of) (\\w+ )?${WET_DIAPER},
    (no|not (had|done|made|having|making|producing|seen)( an?| any| as many| a single)?|without an?) ${WET_DIAPER},
    (not|barely|hardly|stopped|not been|not passed|not passing) (pee|wetting|wet (a|her|his|any)),
    ${WET_DIAPER} (\\w+ ){0,3}(less|fewer|dropped|decreas*|reduced|stopped|down|only once), only pee once,
    (1|one) wet diaper ~ ${SIX_HOURS_OR_MORE}, diaper ~ dry ~ ${SIX_HOURS_OR_MORE}, (dry diaper|been dry|not been wet) ~ ${SIX_HOURS_OR_MORE},
    diaper ~ (drier|bone dry|still dry|less wet|not (as |very )?wet|(barely|hardly) (wet|damp)|(much|way|are) (lighter|dryer)), sunken eyes, eyes ~ sunken, dry (mouth|lips) ~ no tears,
    (?<!(than|least|to|or) )([0-3]|one|two|three) wet diaper (in (the last |the past )?(\\d\\d hours|a day)|all day|since yesterday|(a|per) day),
    (no|without) tears ~ (dry|sunken), (cry*|cries) (with no|without) tears (and|now|today), dark (\\w+ )?pee, pee ~ (dark|brown|orange),
    last (wet diaper|pee) ~ (yesterday|last night|${SIX_HOURS_OR_MORE}), (crystals|brick dust) ~ diaper,
    dry diaper (in a row|again), (another|[2-9]|two|three|four) dry diaper`,
  keywords: 'dehydrat*',
  exceptions: `
    ${matchDenial('dehydrat*')}, ${matchPrecaution('dehydrat*')},
    what (does|do) (a )?dehydrat*`,
};

const FEED =
  '(feed|feeding|fed|eat|eating|eaten|ate|drink|drinking|drunk|nurse|nursing|nursed|breastfeed|suck|sucking)';
const REFUSES =
  '(not|wont|cant|refus*( to)?|stopped|not been|not want(ing)? to|(no|not|lost) interest(ed)? in)';

export const POOR_FEEDING = {
  signs: `
    ${REFUSES} (${FEED}|latch*|had (a|any) (\\w+ )?(feed|milk|bottle)|had anything|(tak*|touch*) (a |any |the |her |his )?(milk|bottle|breast)) ~ ${SIX_HOURS_OR_MORE}(?<!solids? (\\S+ ){0,4}\\S+),
    (refus*|miss*|skipp*|reject*) (\\w+ ){0,2}(all|every|any|[2-9]|two|three|four|several|both breast and) (of )?(her |his |the )?(feeds?|feedings?|bottles?|milk),
    poor(ly)? feeding, (feeding|eating|nursing) ${ADVERBS}(poorly|badly), weak suck*, off (her|his|their) (feeds|milk),
    (barely|hardly) (${FEED}|tak* any*|had any*|touched), (half|third|quarter) (of )?(her|his|the|their) (usual|normal),
    (feeding|eating|drinking|taking) (much|way|far|a lot) less, ${NOT} (wake|waking) (up )?(to|for) (a |her |his )?(${FEED}|feeds)${CLAUSE_END},
    only (had|taken|took|drank|drunk|eaten|ate|managed|fed|nursed) (about )?(a (few|couple of|tiny|little) \\w+|[1-6] (oz|ounces?)|\\d\\d ml|once|twice|(one|two|1|2) (\\w+ )?(feeds?|bottles?)) (all day|today|since|in \\d\\d hours),
    ${REFUSES} (latch|nurse|breastfeed|the breast|breast) (or|and) (take )?(a |the )?bottle, nothing (to (eat|drink) )?since,
    (tak*|drink*|eat*|had|having) (less than|under) (half|a third), ${REFUSES} (her |his |any |the )?milk${CLAUSE_END},
    last (feed|fed|ate|bottle) ~ (yesterday|([89]|[1-9]\\d) hours ago),
    (nothing|anything) to (eat|drink) ~ ${SIX_HOURS_OR_MORE}, no (milk|feeds?|fluids) (for|in) ~ hours and,
    (turn* away from|push* away|sleep* through|slept through) (every|all (her|his)|(the |her |his )?last \\w+) (feeds?|bottles?),
    cant get ${BABY} to (${FEED}|take) (anything|at all|any milk), cant get ${BABY} to ${FEED}${CLAUSE_END},
    half (of )?(what|as much as|the amount) ~ (usual*|normal*), ${REFUSES} ~~ the last ([3-9]|three|four|few) feeds`,
  keywords: `
    ${REFUSES} ${ADVERBS}${FEED}( (anything|properly|well|much))?(${CLAUSE_END}| or| since| like (she|he) (usual|normal)*),
    refus* (her |his |to take )?(feeds|milk)${CLAUSE_END}, ${NOT} tak* (any (milk|feeds?|fluids)|anything|(her |his )?(feeds|milk)${CLAUSE_END})`,
  exceptions: `
    (i|we|i am|we are|i have|am i) ${REFUSES} ${FEED}, (when|while|if) (she|he|baby) is not ${FEED}`,
};

const CRY = '(cry|cries|crying|cried|scream*|shriek*|wail*|screech*|howl*)';
const ABNORMAL =
  '(weak*|feeble|faint|high ?pitch*|shrill|piercing|cat like|moaning|strange|weird|odd|abnormal|unusual)';
const FOR_HOURS =
  '(([2-9]|\\d\\d|two|three|four|five|six|several|for) hours|all (day|night) (and|nothing))';
const ROUTINE_TRIGGER = joinPhrases(`
  when(ever)? (i|we|put), unless, every (evening|time), (in|during) (the|her|his) (evenings?|car*|bath|crib|cot|stroller|pram|bassinet),
  at (bed|nap|bath) ?time, during (tummy time|diaper|bath*), before (bed|naps?|sleep)`);

export const ABNORMAL_CRY = {
  keywords: `
    ${ABNORMAL} (\\w+ ){0,2}(${CRY}|whimper*), ${CRY} ~ ${ABNORMAL}, ${CRY} ~ like a (kitten|cat|siren), ${CRY} (has |sounds |is |seems )${ADVERBS}(changed|different(?! (when|for|depending))|wrong|off|not normal),
    ${CRY} ~~ (feeble|like a (moan|whimper)|never heard|not (sound )?like (her|his) (usual|normal)),
    ${CRY} ~ in (agony|(severe|terrible) pain), (only|just|barely) (whimper*|moan*),
    ${CRY} is (barely|hardly), (barely|hardly|no energy to|no strength to) cry, ${CRY} (\\w+ ){0,6}in pain ~ ${FOR_HOURS}`,
  exceptions: `${matchDenial(ABNORMAL)}, is (it|that|this) (weird|strange|odd|unusual|abnormal)`,
};

export const INCONSOLABLE_CRY = {
  keywords: `
    [iu]nconsolabl*, (wont|not|cant) (be )?(consol*|comforted), (wont|not|cant) stop(ped|ping)? ${CRY},
    ${CRY} (non ?stop|uncontrollabl*|hysterical*|continuous*|without (stopping|a break)), non ?stop ${CRY},
    (crying|screaming|cried|screamed) ~ ${FOR_HOURS}, ${FOR_HOURS} (of |straight )(\\w+ )?${CRY},
    ${CRY} ~~ nothing ~ (work*|help*|calm*|sooth*|settl*|stop*), nothing ~ (calm*|sooth*|consol*|stops the) (${BABY}|${CRY}),
    (crying|screaming) (and )?(she |he |it )?wont stop, ${CRY} ~ cant (calm|soothe|settle|comfort)`,
  exceptions: `
    (wont|not) stop ${CRY} ${ROUTINE_TRIGGER}, i cant stop crying, ${matchDenial('inconsolabl*')},
    (every|after|slept|sleeps) (for )?\\w+ hours, \\w+ hours (ago|after|later)`,
};

export const SEEMS_SERIOUSLY_ILL = {
  keywords: `
    something is (very|really|seriously|terribly) wrong, (is|looks|seems) (very|really|seriously|so) (ill|unwell|sick|poorly)(?! of),
    (go|going|take ${BABY}|rush*( ${BABY})?) to (the )?(er|a and e|emergency|urgent care), (need|should) ~ (go|take ${BABY}) to (the )?hospital,
    cold and clammy, clammy and cold, (body|chest|tummy|she|he|baby) (is|feels) ${ADVERBS}(ice cold|freezing cold|cold to (the )?touch),
    hypotherm*, sepsis, septic, meningitis,
    cant (get|keep) ${BABY} warm, ${NOT} warm (${BABY} )?up${CLAUSE_END}`,
  exceptions: `meningitis (b )?(vaccin*|jabs?|shots?), ${matchPrecaution('hypotherm*')}`,
};
