export const SOUND_CATEGORIES = [
  { id: 'noise', title: 'Noise' },
  { id: 'womb', title: 'Womb' },
  { id: 'lullaby', title: 'Lullabies' },
  { id: 'nature', title: 'Nature' },
  { id: 'animal', title: 'Animals' },
  { id: 'ambient', title: 'Ambient' },
];

// A row is [id, title, description, icon, hue].
// `icon` is a MaterialCommunityIcons name. `hue` is a key of SOUND_TILE_GRADIENTS.
const TRACKS_BY_CATEGORY = {
  noise: [
    ['white-noise', 'White noise', 'A bright, steady hiss', 'waveform', 'slate'],
    ['pink-noise', 'Pink noise', 'Soft and even', 'blur', 'rose'],
    ['brown-noise', 'Brown noise', 'Deep and warm', 'sine-wave', 'amber'],
    ['green-noise', 'Green noise', 'A mellow rush', 'leaf', 'green'],
  ],
  womb: [
    ['womb', 'In the womb', 'A familiar whoosh', 'human-pregnant', 'rust'],
    ['heartbeat', 'Heartbeat', 'Slow and steady', 'heart-pulse', 'rose'],
    ['shushing', 'Shushing', 'A long, gentle shhh', 'account-voice', 'violet'],
    ['breathing', 'Calm breathing', 'Someone close by', 'sleep', 'teal'],
  ],
  lullaby: [
    ['brahms-lullaby', 'Brahms’ Lullaby', 'A music box waltz', 'weather-night', 'violet'],
    ['twinkle-twinkle', 'Twinkle, Twinkle', 'For your little star', 'star-outline', 'amber'],
    ['rock-a-bye-baby', 'Rock-a-bye Baby', 'Slow and swaying', 'cradle-outline', 'rose'],
    ['frere-jacques', 'Frère Jacques', 'Soft morning bells', 'bell-outline', 'blue'],
  ],
  nature: [
    ['rain', 'Soft rain', 'Drops on the leaves', 'weather-pouring', 'blue'],
    ['waves', 'Ocean waves', 'Rolling in and out', 'waves', 'teal'],
    ['stream', 'Little stream', 'Water over pebbles', 'water-outline', 'green'],
    ['wind', 'Night wind', 'A slow, low breeze', 'weather-windy', 'violet'],
    ['campfire', 'Campfire', 'A quiet crackle', 'campfire', 'rust'],
    ['waterfall', 'Waterfall', 'A full, steady pour', 'waterfall', 'slate'],
  ],
  animal: [
    ['purring', 'Purring cat', 'A cozy rumble', 'cat', 'amber'],
    ['crickets', 'Crickets', 'A summer evening', 'grass', 'violet'],
    ['birds', 'Morning birds', 'Song in the garden', 'bird', 'blue'],
    ['frogs', 'Frog pond', 'Croaks at dusk', 'spa-outline', 'green'],
  ],
  ambient: [
    ['fan', 'Fan', 'A soft whir', 'fan', 'teal'],
    ['vacuum', 'Vacuum cleaner', 'A steady drone', 'vacuum-outline', 'violet'],
    ['car', 'Car ride', 'The hum of the road', 'car-side', 'rust'],
    ['train', 'Night train', 'Clickety-clack', 'train', 'blue'],
    ['hair-dryer', 'Hair dryer', 'Warm, rushing air', 'hair-dryer-outline', 'rose'],
    ['washing-machine', 'Washing machine', 'A rhythmic slosh', 'washing-machine', 'slate'],
  ],
};

export const SOUND_TRACKS = Object.entries(TRACKS_BY_CATEGORY).flatMap(([category, tracks]) =>
  tracks.map(([id, title, description, icon, hue]) => ({
    id,
    category,
    title,
    description,
    icon,
    hue,
    assetFile: `${id}.wav`,
    loopable: true,
  })),
);

export const findSoundTrack = (trackId) => SOUND_TRACKS.find((track) => track.id === trackId);
