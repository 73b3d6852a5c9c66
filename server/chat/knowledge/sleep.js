import { SOURCES } from './sources.js';

const SLEEP_AMOUNT_KEYWORDS = `
  sleep*, slept, naps?, napping, (much|enough|of|more|less)(?= sleep), (?<=sleep(s|ing)? )(enough|so much|too), windows?`;

export const SLEEP_PASSAGES = [
  {
    title: 'Sleep in the first months',
    keywords: SLEEP_AMOUNT_KEYWORDS,
    maxAgeDays: 121,
    text: 'In the first months, babies need around 14 to 17 hours of sleep a day, naps included. It comes in short stretches around the clock, with a feed every 1 to 3 hours. A steadier rhythm tends to appear near 4 months.',
    source: SOURCES.sleepNeeds,
  },
  {
    title: 'Sleep from 4 months',
    keywords: SLEEP_AMOUNT_KEYWORDS,
    minAgeDays: 122,
    text: 'From 4 months to a year, babies need around 12 to 15 hours of sleep a day. Early on that is often 9 to 12 hours at night, broken for a feed, and 2 or 3 naps of 30 minutes to 2 hours. How it splits between day and night varies a lot.',
    source: SOURCES.sleepNeeds,
  },
  {
    title: 'Waking at night',
    keywords: 'wak(e|es|ing), woke, nights?, through, cycles?, resettl*, sleep train*',
    text: 'Waking at night is normal, and each baby has a pattern of their own. Even past 5 months, babies surface 4 to 6 times a night between sleep cycles. The hard part is drifting off again, and learning that takes more than a few days.',
    source: SOURCES.nightWaking,
  },
  {
    title: 'Day and night',
    keywords:
      'bedtime, routine, schedule, days? and nights?, mixed up, confusion, wind down, dark*',
    text: 'Help your baby tell day from night with light, play and everyday noise in the daytime, then dim lights and less going on as evening comes. Balance naps on the move with some in their own bed.',
    source: SOURCES.sleepNeeds,
  },
  {
    title: 'When sleep gets worse',
    keywords: 'regress*, used to sleep, overtired, leap, suddenly, sleep* through',
    text: 'Longer stretches may begin at about 3 months, but many babies are near their first birthday before they sleep all night. Setbacks are common with illness, overtiredness, a change at home or a step in development.',
    source: SOURCES.earlySleep,
  },
  {
    title: 'A safe place to sleep',
    keywords:
      'sids, safe(st|ly|r)?(?= ~ sleep*), crib, cot, bassinet, basket, mattress, blankets?, pillows?, bumpers?, nests?, own room, swaddl*, on (her|his|their) (back|side|front|tummy|stomach)',
    text: 'Put your baby down on their back for every sleep, on a firm, flat mattress, in a crib in your room for the first 6 months. Leave out pillows, quilts, bumpers, nests and positioners, and keep the head uncovered and the air free of smoke.',
    source: SOURCES.safeSleep,
  },
  {
    title: 'Sharing a bed',
    keywords:
      'co ?sleep*, bed ?shar*, (my|our|share a) bed, sofa, couch, armchair, on (me|my chest), nodding off, contact naps?',
    text: 'Never fall asleep with your baby on a sofa or in an armchair. Don’t share a bed if anyone in it smokes, has had alcohol or drugs, or is very tired, or if your baby was born before 37 weeks or under 2.5 kg (5.5 lb).',
    source: SOURCES.safeSleep,
  },
  {
    title: 'Room temperature',
    keywords: 'room, nursery, too (hot|cold|warm), overheat*, wear, dress*, layers?, tog, sweat*',
    text: 'A room at about 18 to 20 °C (64 to 68 °F) suits a sleeping baby. To check, feel the tummy, which should be warm but not hot. Overheating is a risk, so don’t pile on covers.',
    source: SOURCES.backToSleep,
  },
  {
    title: 'Slings and car seats',
    keywords: 'slings?, carriers?, car, seat, carseat, baby ?wear*',
    text: 'In a sling, carry your baby upright and snug against you, with the nose and mouth clear. Sitting in a car seat for long can make breathing harder for a young or premature baby, so keep drives short.',
    source: SOURCES.slingsAndCarSeats,
  },
  {
    title: 'Tummy time',
    keywords: 'tummy time, flat, bouncer',
    text: 'Tummy time strengthens the shoulders and legs and helps to prevent flat spots on the head. Do it only while your baby is awake and you are watching. A little at each diaper change adds up.',
    source: SOURCES.backToSleep,
  },
];
