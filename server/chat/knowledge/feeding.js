import { SOURCES } from './sources.js';

export const FEEDING_PASSAGES = [
  {
    title: 'Getting enough milk',
    keywords:
      '(feed*|eat*|drink*|getting|having) enough, enough (milk|formula), supply, weight, gain*',
    text: 'Diapers and weight are the best guides. From about day 5, expect 6 or more wet diapers a day, and weight gain once the first two weeks have passed. A baby who feeds well swallows in a steady rhythm and lets go when finished.',
    source: SOURCES.breastfeedingLatch,
  },
  {
    title: 'How often babies breastfeed',
    keywords:
      'cluster, breastfe*, nurs(e|es|ing), feed(s|ing)?, spurt, (often|long|times) ~ (feed*|eat*)',
    text: 'Young babies breastfeed 8 to 12 times a day, nights included, for anything from a few minutes to 40. Most have a daily stretch of up to 2 hours when they want to feed almost without a break. This cluster feeding is normal.',
    source: SOURCES.breastfeedingPatterns,
  },
  {
    title: 'Latching',
    keywords: 'latch*, attach*, nipples?, breast, boob, (breast)?feeding hurts',
    text: 'Bring your baby in close, nose opposite the nipple, and wait for a wide mouth so that the chin meets the breast first. With a good latch the cheeks stay round, and it doesn’t hurt beyond the first few strong sucks.',
    source: SOURCES.breastfeedingLatch,
  },
  {
    title: 'How much formula',
    keywords:
      'formula, ml, oz, ounces?, how much ~ (formula|milk|drink|eat|bottle), overfe*, finish*',
    maxAgeDays: 183,
    text: 'From the second week until 6 months, most babies drink 150 to 200 ml of formula a day for each kilo they weigh (about 2.5 to 3 oz a pound). Appetites vary, so follow your baby’s cues. An unfinished bottle is fine, and a bigger one doesn’t buy a longer gap.',
    source: SOURCES.formulaQuestions,
  },
  {
    title: 'Choosing and making formula',
    keywords:
      '(mak*|prepar*|mix*|which|best|switch*|type of) ~ (formula|bottles?), kettle, boil*, brands?, powder, cows milk',
    text: 'A first-stage formula of any brand is enough until the first birthday; use special formulas only on medical advice. Powder isn’t sterile, so make each bottle fresh, with water of at least 70 °C (158 °F), and cool it before the feed.',
    source: SOURCES.formulaPreparation,
  },
  {
    title: 'Giving a bottle',
    keywords: 'bottles?, teats?, paced, microwave, reheat*, leftovers?',
    text: 'Hold your baby close and fairly upright, brush the top lip with the nipple, and keep the bottle nearly level so the milk comes slowly. Pause for a burp, and don’t push for an empty bottle. Never microwave a bottle, and pour away what is left.',
    source: SOURCES.bottleFeeding,
  },
  {
    title: 'Hunger cues',
    keywords: 'hungry, hunger, cues?, rooting, (eat*|suck*|chew*) ~ (hands?|fists?)',
    text: 'Hunger starts quietly: stirring, opening the mouth, turning the head in search of milk. Stretching, hands to the mouth and little noises come next. With your baby close by, you can often catch these before the crying starts.',
    source: SOURCES.feedingCues,
  },
  {
    title: 'Spitting up and burping',
    keywords: 'spit up, reflux, burp*, wind*, gas, gassy, hiccup*, upright, vomit',
    text: 'Some spitting up and hiccups are normal while the valve above the stomach matures. Burp during feeds, keep your baby upright afterwards, and try smaller bottles more often. Sleep should still be flat on the back. See a doctor if your baby seems in pain or isn’t growing.',
    source: SOURCES.reflux,
  },
  {
    title: 'Starting solids',
    keywords: 'solids?, wean*, pur[e]+s?, foods?, meals?, cereal, snacks?, veg*, fruits?',
    text: 'Milk is all a baby needs for the first 6 months. Then begin with small amounts of mashed food, building to 2 or 3 meals a day, and 3 or 4 from 9 months. Most manage finger foods from about 8 months. Encourage, and never force.',
    source: SOURCES.solids,
  },
];
