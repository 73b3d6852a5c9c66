import { joinPhrases } from '../phrasePatterns.js';

const PAIN_AND_FEVER = `
  paracetamol, acetaminophen, apap, tylenol, calpol, panadol, panado, pamol, dymadon, tempra,
  doliprane, efferalgan, dafalgan, tachipirina, benuron, alvedon, apiretal, crocin, dolo,
  paralink, feverall, biogesic, adol, fevadol, disprol, ibuprofen, ibuprophen, motrin, advil,
  nurofen, neurofen, calprofen, brufen, fenpaed, dalsy, ibugesic, meftal, aspirin, disprin,
  naproxen, aleve, combiflam, pacimol, metacin, genexa, codeine, morphine, tramadol`;

const ALLERGY_AND_COLD = `
  benadryl, diphenhydramine, piriton, piriteze, zyrtec, zirtek, cetirizine, claritin, clarityn,
  claratyne, loratadine, aerius, phenergan, promethazine, fenistil, sudafed, dimetapp, robitussin,
  mucinex, delsym, nyquil, dayquil, benylin, tixylix, calcough, zarbees, hylands, vicks, vaporub,
  snufflebabe, olbas, otrivin, nasivion, albuterol, salbutamol, ventolin, tamiflu, maxtra,
  sinarest, ascoril`;

const DIGESTION = `
  simethicone, infacol, mylicon, ovol, dentinox, colief, colicaid, bonnisan, neopeptine, ondem,
  electral, enterogermina, woodwards, biogaia, gaviscon, carobel, mylanta, maalox, tums, pepto,
  pepcid, zantac, losec, prilosec, nexium, prevacid, omeprazole, famotidine, lactulose, miralax,
  movicol, laxido, coloxyl, senokot, imodium, zofran, ondansetron, domperidone, motilium, gravol,
  dramamine, pedialyte, dioralyte, hydralyte`;

const OTHER_MEDICINES = `
  amoxicillin, amoxil, amox, augmentin, penicillin, keflex, zithromax, nystatin, nystan, daktarin,
  canesten, hydrocortisone, prednisolone, orajel, bonjela, anbesol, calgel, camilia, ashtons,
  melatonin, unisom, cbd, ddrops, abidec, wellbaby`;

/** Single words, so that each can be a spelling target. */
export const MEDICINE_NAMES = `${PAIN_AND_FEVER}, ${ALLERGY_AND_COLD}, ${DIGESTION}, ${OTHER_MEDICINES}`;

// The endings of generic drug names cover medicines that are not listed.
const GENERIC_NAME = `[a-z]{2,}${joinPhrases(`
  cillin, mycin, micin, cycline, oxacin, alexin, azole, profen, amol, olone, isone, asone, tidine,
  adine, izine, azine, amine, ocaine, thicone, ticone, ovir, olol, azepam, oxetine, traline,
  codone`)}`;

const MEDICINE_KIND = `
  medicines?, medications?, medicate, meds?, drugs?, prescription, pain ?killers?, pain reliever*,
  pain relief, fever reduc*, antibiotics?, antihistamines?, antacids?, antifungals?,
  decongestants?, antidepressants?, laxatives?, poop softeners?, sedatives?,
  sleep(ing)? (pills?|drops?), (sleeping|colic) aids?, steroids?, suppositor(y|ies), enema,
  inhaler, probiotics?, (multi)?vitamins?, vit [a-dk], d 3, supplements,
  (iron|zinc|fluoride|herbal|a) supplement, gripe( water)?, mommys bliss, homeopathic,
  over the counter, otc, (?<!(maple|corn|golden) )syrup, (cough|cold) (mixture|remedy),
  my cold and flu, lemsip, teething (gels?|tablets?|powders?|granules),
  (gas|colic|wind|iron|eye|ear|nose|nasal|fever|lactase|d|d 3) drops, pills?, tablets, ors, para,
  profen, nebuli[sz]er, cef[a-z]{4,}`;

export const MEDICINE = `
  ${MEDICINE_NAMES}, ${MEDICINE_KIND}, (?!examine|dopamine|melamine|magazine)${GENERIC_NAME}`;
