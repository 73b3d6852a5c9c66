import { joinPhrases } from '../phrasePatterns.js';
import { ADVERBS, BABY } from './common.js';

export const CONDITION = `
  [a-z]{3,}(itis|osis|emia|plasia|cephaly|malacia), infections?, infected, virus, viral,
  bacterial, disease, disorder, syndrome, illness, condition, bug, reflux, gerd, gord, colic,
  allerg(y|ies|ic), intoleran*, cmpa, cmpi, (tongue|lip) ?tied?, thrush, yeast, eczema, acne,
  ringworm, impetigo, scabies, psoriasis, jaundiced?, rsv, covid, flu, influenza, a cold, croup,
  pneumonia, whooping cough, pertussis, asthma, strep, uti, measles, chicken ?pox, roseola,
  hand foot, herpes, pink ?eye, hernia, torticollis, flat head, autis*, adhd, palsy, deaf, blind,
  lazy eye, squint, murmur, diabet*, cancer, tumou?r, ana?emic,
  (developmental|speech|motor) delay, delayed, failure to thrive, heat rash, cradle cap,
  hearing loss, depress*, ppd, pnd`;

const LESION = joinPhrases(`
  rash*, spots, bumps?, lumps?, blisters?, patch*, blotch*, pimples, sores, mole, marks?,
  swelling, discharge, cough`);

const QUALIFIER = '((?!(for|with|to|in|if|when|about|during|on|that)\\b)\\w+ ){0,3}';

/** Reads a question in which every name of a CONDITION has become "condition". */
export const DIAGNOSIS = {
  overrides: `
    diagnose, (a|the|your) diagnosis,
    what is (wrong|the matter) with (${BABY}|his)(?! (sleep|naps?|schedule|routine)),
    what condition, what (does|could|might|has) ${BABY} (have|got)(?! (for|to)\\b),
    (is|are) ${BABY} ${ADVERBS}(getting )?(sick|ill|unwell|poorly), coming down with,
    what (is|are|could|kind of|type of|sort of|causes|caused) ~ ${LESION}(?<!diaper rash),
    ${LESION} ~~ (what (is|are|could) (it|this|that|they)|what (it|they) (is|are|could|might)|serious|contagious|dangerous),
    (skin|eyes|face|she|he|baby) (is |are |has |have )?(look* |seem* |turn* |gone )?${ADVERBS}yellow(ish)?(?! (poop|seedy)),
    yellow(ish|ing)? (skin|eyes|tinge), pus, oozing,
    (something|anything) (is )?(wrong|the matter) with (${BABY}|his)(?! (\\w+ing|sleep|naps?|schedule|routine)\\b),
    why (does|has|is) ${BABY} (have|got|covered in|getting) ~ ${LESION}(?<!diaper rash),
    (has|have|found|noticed|is) a (\\w+ )?lump,
    (?<!\\b(for|with|about|of|has|have|helps?|ease|soothe|prevent|avoid|treat|reduce|manage|what is|and|her|his|from|to|causes?|catch*|against) (\\w+ )?)condition \\.$`,
  keywords: `
    (does|do|could|might|can|has|did|think|if|whether|worried|suspect|maybe) (${BABY}|i|\\w+) (\\w+ly |might |may |could )?(have|has|got|has got|is got|caught|be getting) ${QUALIFIER}condition,
    (is|are|could|might|can|would) (it|this|that|these|those|${BABY}|his \\w+|\\w+(?= be condition))( be)? ${QUALIFIER}condition,
    (think|reckon|if|whether|worried|suspect|maybe) (its|(it|this|that|${BABY}) (is|might be|may be|could be)) ${QUALIFIER}condition,
    (sound|sounds|look|looks|seem|seems) (like )?${QUALIFIER}condition,
    (mean|means|indicate|due to|caused by) ${QUALIFIER}condition,
    (a|an|these|early|showing) (sign|symptom)s? of ${QUALIFIER}condition,
    condition or (just |a |an |is it )*(\\w+ )?condition, ^${BABY} have ${QUALIFIER}condition,
    ^is \\w+ (lactose |dairy )?condition`,
  exceptions: `
    (no|not) (have )?condition, condition (bottles?|teats?|formula|hold|cord|bath*|nap|bedtime),
    (breastfeed*|nurse|feed*) (\\w+ )?if i have`,
};
