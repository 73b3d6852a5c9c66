import { BABY } from './common.js';
import { FOOD } from './foods.js';

// No vocabulary foresees every sign. A report about the baby's body that touches none of the
// assistant's subjects therefore goes to a clinician, and not to the model.

export const BODY_REPORT = `
  head, skull, brain, face, eyes?, nose, mouth, lips?, tongue, throat, neck, chest, ribs?, heart,
  lungs?, belly, abdomen, spine, arms?, legs?, limbs?, body, skin, bones?, groin, testicles?,
  accident, injur*, (she|he|baby) (is |has |just )*(ate|eaten|drank|licked|having),
  ${BABY} (is |has |just )*(feels?|felt|looks?|looked|sounds?|went|gone|like a), found ${BABY}`;

export const ROUTINE_SUBJECT = `
  how (do|can|should|to|often|long|much|many|far|early|soon),
  when (do|does|will|can|should|is|to), which, went (down|back|\\d+), is still, full,
  why (do|does), will, always, sometimes, usually, often, likes, loves?, hates?, prefers?, tips?,
  best, recommend*, buy, thanks?, cute, happy, content, sleep*, slept, asleep, naps?, napping,
  bedtime, nights?, tired, overtired, awake, wakes, dream*, snor*, routine, schedule, swaddl*,
  crib, cot, bassinet, pacifier, dummy, sling, carrier, stroller, pram, seat, ${FOOD}, ml, oz,
  ounces?, (ate|drank) \\d+, permanent, ago, more, less, enough, well, lots?, feed*, fed,
  eat(s|ing)?, hungry, breast*, boobs?, nipples?, nurs*, latch*, pump*, wean*, breakfast, lunch,
  dinner, burp*, gas, gassy, wind*, fart*, hiccup*, spit up, drool*, dribbl*, suck*, chew*, root*,
  teeth*, tooth, diaper, poop, pee, fuss*, cry, cries, crying, sooth*, settl*, calm*, cuddl*,
  held, hold*, massag*, skin to skin, bath*, wash*, clean*, wip*, dry, peel*, flak*, lotion,
  moisturi*, sunscreen, nails?, hair, bald, scratch*, rub*, acne, cradle cap, wear*, dress*,
  cloth*, hats?, socks?, layers?, sneez*, stuffy, snuffly, runny, boogers?, sticky, goopy, veins?,
  birthmarks?, (bad|good|rough|hard) (day|time|week), crossed, cross, smil*, laugh*, coo*, babbl*,
  play*, toys?, kick*, wav*, grab*, hit(s|ting) (her|him)self, startle*, grunt*,
  smells (amazing|good|nice), roll*, sit*, crawl*, stand*, walk*, lift*, wobbly, tummy time,
  milestones?, develop*, grow*, weight, chubby, flat, shape, stick* (out )?(her|his) tongue,
  bubbles, looks? (at|like (me|her|his))`;
