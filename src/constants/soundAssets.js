import whiteNoise from '../../assets/sounds/white-noise.wav';
import pinkNoise from '../../assets/sounds/pink-noise.wav';
import brownNoise from '../../assets/sounds/brown-noise.wav';
import greenNoise from '../../assets/sounds/green-noise.wav';
import womb from '../../assets/sounds/womb.wav';
import heartbeat from '../../assets/sounds/heartbeat.wav';
import shushing from '../../assets/sounds/shushing.wav';
import breathing from '../../assets/sounds/breathing.wav';
import brahmsLullaby from '../../assets/sounds/brahms-lullaby.wav';
import twinkleTwinkle from '../../assets/sounds/twinkle-twinkle.wav';
import rockAByeBaby from '../../assets/sounds/rock-a-bye-baby.wav';
import frereJacques from '../../assets/sounds/frere-jacques.wav';
import rain from '../../assets/sounds/rain.wav';
import waves from '../../assets/sounds/waves.wav';
import stream from '../../assets/sounds/stream.wav';
import wind from '../../assets/sounds/wind.wav';
import campfire from '../../assets/sounds/campfire.wav';
import waterfall from '../../assets/sounds/waterfall.wav';
import purring from '../../assets/sounds/purring.wav';
import crickets from '../../assets/sounds/crickets.wav';
import birds from '../../assets/sounds/birds.wav';
import frogs from '../../assets/sounds/frogs.wav';
import fan from '../../assets/sounds/fan.wav';
import vacuum from '../../assets/sounds/vacuum.wav';
import car from '../../assets/sounds/car.wav';
import train from '../../assets/sounds/train.wav';
import hairDryer from '../../assets/sounds/hair-dryer.wav';
import washingMachine from '../../assets/sounds/washing-machine.wav';

// Separate from soundCatalog.js, which must load in plain Node.
export const SOUND_ASSETS = {
  'white-noise': whiteNoise,
  'pink-noise': pinkNoise,
  'brown-noise': brownNoise,
  'green-noise': greenNoise,
  womb,
  heartbeat,
  shushing,
  breathing,
  'brahms-lullaby': brahmsLullaby,
  'twinkle-twinkle': twinkleTwinkle,
  'rock-a-bye-baby': rockAByeBaby,
  'frere-jacques': frereJacques,
  rain,
  waves,
  stream,
  wind,
  campfire,
  waterfall,
  purring,
  crickets,
  birds,
  frogs,
  fan,
  vacuum,
  car,
  train,
  'hair-dryer': hairDryer,
  'washing-machine': washingMachine,
};
