import { synthesizeBirds } from './tracks/birds.js';
import { synthesizeBreathing, synthesizePurring, synthesizeShushing } from './tracks/breath.js';
import { synthesizeCampfire } from './tracks/campfire.js';
import {
  synthesizeBrownNoise,
  synthesizeGreenNoise,
  synthesizePinkNoise,
  synthesizeWhiteNoise,
} from './tracks/coloredNoise.js';
import { synthesizeHeartbeat, synthesizeWomb } from './tracks/heart.js';
import {
  synthesizeFan,
  synthesizeHairDryer,
  synthesizeVacuum,
  synthesizeWashingMachine,
} from './tracks/appliances.js';
import { LULLABY_SCORES } from './tracks/lullabyScores.js';
import { synthesizeLullaby } from './tracks/musicBox.js';
import { synthesizeCrickets, synthesizeFrogs } from './tracks/nightAnimals.js';
import { synthesizeCar, synthesizeTrain } from './tracks/vehicles.js';
import {
  synthesizeRain,
  synthesizeStream,
  synthesizeWaterfall,
  synthesizeWaves,
} from './tracks/water.js';
import { synthesizeWind } from './tracks/wind.js';

export const SHORT_TRACK_SYNTHESIZERS = {
  'white-noise': synthesizeWhiteNoise,
  'pink-noise': synthesizePinkNoise,
  'brown-noise': synthesizeBrownNoise,
  'green-noise': synthesizeGreenNoise,
  womb: synthesizeWomb,
  heartbeat: synthesizeHeartbeat,
  shushing: synthesizeShushing,
  breathing: synthesizeBreathing,
  rain: synthesizeRain,
  stream: synthesizeStream,
  waterfall: synthesizeWaterfall,
  purring: synthesizePurring,
  crickets: synthesizeCrickets,
  frogs: synthesizeFrogs,
  fan: synthesizeFan,
  vacuum: synthesizeVacuum,
  car: synthesizeCar,
  train: synthesizeTrain,
  'hair-dryer': synthesizeHairDryer,
  'washing-machine': synthesizeWashingMachine,
};

// Melodies and distinct events make repetition noticeable, so these loops are twice as long.
export const LONG_TRACK_SYNTHESIZERS = {
  'brahms-lullaby': (loop) => synthesizeLullaby(loop, LULLABY_SCORES['brahms-lullaby']),
  'twinkle-twinkle': (loop) => synthesizeLullaby(loop, LULLABY_SCORES['twinkle-twinkle']),
  'rock-a-bye-baby': (loop) => synthesizeLullaby(loop, LULLABY_SCORES['rock-a-bye-baby']),
  'frere-jacques': (loop) => synthesizeLullaby(loop, LULLABY_SCORES['frere-jacques']),
  waves: synthesizeWaves,
  wind: synthesizeWind,
  campfire: synthesizeCampfire,
  birds: synthesizeBirds,
};
