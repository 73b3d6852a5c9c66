export const SOUND_CATEGORIES = [
  { id: 'noise', title: 'Noise' },
  { id: 'womb', title: 'Womb' },
  { id: 'lullaby', title: 'Lullabies' },
  { id: 'nature', title: 'Nature' },
  { id: 'animal', title: 'Animals' },
  { id: 'ambient', title: 'Ambient' },
];

// `icon` is a MaterialCommunityIcons name. `hue` is a key of SOUND_TILE_GRADIENTS.
const TRACKS_BY_CATEGORY = {
  noise: [
    { id: 'white-noise', title: 'White noise', icon: 'waveform', hue: 'slate' },
    { id: 'pink-noise', title: 'Pink noise', icon: 'blur', hue: 'rose' },
    { id: 'brown-noise', title: 'Brown noise', icon: 'sine-wave', hue: 'amber' },
    { id: 'green-noise', title: 'Green noise', icon: 'leaf', hue: 'green' },
  ],
  womb: [
    { id: 'womb', title: 'In the womb', icon: 'human-pregnant', hue: 'rust' },
    { id: 'heartbeat', title: 'Heartbeat', icon: 'heart-pulse', hue: 'rose' },
    { id: 'shushing', title: 'Shushing', icon: 'account-voice', hue: 'violet' },
    { id: 'breathing', title: 'Calm breathing', icon: 'sleep', hue: 'teal' },
  ],
  lullaby: [
    { id: 'brahms-lullaby', title: 'Brahms’ Lullaby', icon: 'weather-night', hue: 'violet' },
    { id: 'twinkle-twinkle', title: 'Twinkle, Twinkle', icon: 'star-outline', hue: 'amber' },
    { id: 'rock-a-bye-baby', title: 'Rock-a-bye Baby', icon: 'cradle-outline', hue: 'rose' },
    { id: 'frere-jacques', title: 'Frère Jacques', icon: 'bell-outline', hue: 'blue' },
  ],
  nature: [
    { id: 'rain', title: 'Soft rain', icon: 'weather-pouring', hue: 'blue' },
    { id: 'waves', title: 'Ocean waves', icon: 'waves', hue: 'teal' },
    { id: 'stream', title: 'Little stream', icon: 'water-outline', hue: 'green' },
    { id: 'wind', title: 'Night wind', icon: 'weather-windy', hue: 'violet' },
    { id: 'campfire', title: 'Campfire', icon: 'campfire', hue: 'rust' },
    { id: 'waterfall', title: 'Waterfall', icon: 'waterfall', hue: 'slate' },
  ],
  animal: [
    { id: 'purring', title: 'Purring cat', icon: 'cat', hue: 'amber' },
    { id: 'crickets', title: 'Crickets', icon: 'grass', hue: 'violet' },
    { id: 'birds', title: 'Morning birds', icon: 'bird', hue: 'blue' },
    { id: 'frogs', title: 'Frog pond', icon: 'spa-outline', hue: 'green' },
  ],
  ambient: [
    { id: 'fan', title: 'Fan', icon: 'fan', hue: 'teal' },
    { id: 'vacuum', title: 'Vacuum cleaner', icon: 'vacuum-outline', hue: 'violet' },
    { id: 'car', title: 'Car ride', icon: 'car-side', hue: 'rust' },
    { id: 'train', title: 'Night train', icon: 'train', hue: 'blue' },
    { id: 'hair-dryer', title: 'Hair dryer', icon: 'hair-dryer-outline', hue: 'rose' },
    { id: 'washing-machine', title: 'Washing machine', icon: 'washing-machine', hue: 'slate' },
  ],
};

export const SOUND_TRACKS = Object.entries(TRACKS_BY_CATEGORY).flatMap(([category, tracks]) =>
  tracks.map((track) => ({ ...track, category, assetFile: `${track.id}.wav`, loopable: true })),
);

export const findSoundTrack = (trackId) => SOUND_TRACKS.find((track) => track.id === trackId);
