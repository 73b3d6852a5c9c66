import { BABY } from './common.js';

const HOT_THING = `
  (hot|boiling|scalding) (\\w+ )?(water|drink|oil|soup|pan|milk|wax|food), coffee, tea, chai,
  cuppa, kettle, iron, straighteners?, curling \\w+, oven, stove, hob, radiator, heater,
  fireplace, fire, candle, cigarette, steam, cooker, bbq, grill`;
const CONTACT = `
  spil*, splash*, pour(ed)?(?= ~ (on|over)), tipped, knocked, burst, leaked, touched, grabbed,
  caught, (pulled|dropped|went|landed|got) ~ (on|onto|over)`;

export const BURNS = {
  keywords: 'burn, burns, burnt, burned, scald*, sunburn*',
  closeConcepts: [
    [CONTACT, HOT_THING, `${BABY}, his, herself, himself, hand, arm, leg, face`],
    ['touched', HOT_THING],
    ['(boiling|hot) (water|oil|tea|coffee|milk|soup|drink) (on|over)', `${BABY}, his`],
  ],
  distantConcepts: [
    ['blister*, skin ~ (peeling|coming off), red raw, bright red', 'hot, boiling, sun, steam'],
  ],
  exceptions: `
    burn* (out|off|through|calories|\\w+ calories|(the )?(dinner|toast)|(a )?candles?|incense),
    (nipples?|breasts?|my eyes|breastfeeding) burns?`,
};

export const EXPOSURE = {
  keywords: `
    monoxide, smoke inhalation, gas leak*, smell (of )?gas, (heat|sun) ?stroke, heat exhaustion,
    electrocut*, electric* shock,
    (left|locked|forgot) ~ in (a|the) (hot )?car(?! ?seat), (house|kitchen|room) is on fire`,
  closeConcepts: [
    ['inhaled, breathed in, full of', 'smoke, fumes, gas, powder'],
    ['socket, outlet, cable, wire, charger', 'fingers?, key, (?<!a )bit, chewed, shock*'],
    ['(co|smoke|gas) (alarm|detector)', 'off, beep*, sound*'],
  ],
};

export const DROWNING = {
  keywords:
    'drown*, submerged, under ?water, under (the )?(bath ?)?(water|surface), inhaled ~ water, (face|head) (went|was) under(?! (the|a|my))',
  closeConcepts: [
    ['(in|into) the (bath ?)?water', '(face|head|nose|mouth)(?= (was |went |is )?in)'],
    ['in the (bath*|tub|pool|pond|bucket)', 'face ?down, found'],
  ],
  distantConcepts: [
    [
      'bath*, tub, pool, pond, bucket, swim*',
      '(was|went|slipped|slid|gone|dipped|nose|head|face) under(?! (her|his|the (arm|chin))), sank, (she|he|baby) (slipped|slid)',
    ],
  ],
  exceptions: `
    (i am|we are) drowning, drown* (out|in (laundry|milk|advice|diaper)), be (fully )?submerged`,
};
