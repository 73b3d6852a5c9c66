// Both palettes have the same keys. An accent `x` pairs a foreground `x` with a background `xContainer`.

const DAY_PALETTE = {
  gradient: ['#FFD3DB', '#E9E7FB', '#CFF5D8'],
  background: '#E9E7FB',
  surface: '#FFFFFF',
  surfaceVariant: '#F1F3FA',
  outline: '#E4E9F2',
  onSurface: '#2E3A59',
  onSurfaceVariant: '#535F7D',
  inverseSurface: '#2E3A59',
  inverseOnSurface: '#FFFFFF',
  inversePrimary: '#B5D2FA',
  backdrop: 'rgba(30, 33, 66, 0.55)',
  cardShadow: 'rgba(46, 58, 89, 0.07)',
  onPrimary: '#FFFFFF',
  onError: '#FFFFFF',
  primary: '#2A68BD',
  primaryContainer: '#E2EDFC',
  activeTab: '#B23A55',
  activeTabContainer: '#FFE9EC',
  warning: '#8A5200',
  warningContainer: '#FFEFD0',
  error: '#B3261E',
  errorContainer: '#FDE7E5',
  breast: '#B23A6B',
  breastContainer: '#FFE3EE',
  sleep: '#5B4FC0',
  sleepContainer: '#EAE7FD',
  diaper: '#1F7550',
  diaperContainer: '#DDF5E7',
  pumping: '#12707F',
  pumpingContainer: '#D9F3F6',
  temperature: '#A9472A',
  temperatureContainer: '#FFE6DC',
  sleepChart: '#A79DEB',
  listenGradient: ['#2A68BD', '#5B4FC0'],
  onListenGradient: '#FFFFFF',
  microphone: '#FFFFFF',
  onMicrophone: '#2A68BD',
  translucentWhite: 'rgba(255, 255, 255, 0.2)',
  translucentSurface: 'rgba(255, 255, 255, 0.4)',
};

const NIGHT_PALETTE = {
  gradient: ['#241A2C', '#16182B', '#10222A'],
  background: '#16182B',
  surface: '#23273F',
  surfaceVariant: '#2E3350',
  outline: '#363B5A',
  onSurface: '#E6E4F2',
  onSurfaceVariant: '#A9AECB',
  inverseSurface: '#3D4368',
  inverseOnSurface: '#E6E4F2',
  inversePrimary: '#B5D2FA',
  backdrop: 'rgba(5, 6, 14, 0.7)',
  cardShadow: 'rgba(0, 0, 0, 0.18)',
  onPrimary: '#12213B',
  onError: '#4E2629',
  primary: '#8DB6F0',
  primaryContainer: '#2B3A5C',
  activeTab: '#F5A3AD',
  activeTabContainer: '#432D42',
  warning: '#F0C070',
  warningContainer: '#43372A',
  error: '#FFB4AB',
  errorContainer: '#4E2629',
  breast: '#F2A2C2',
  breastContainer: '#452C45',
  sleep: '#B8AFF7',
  sleepContainer: '#37345F',
  diaper: '#86D6AE',
  diaperContainer: '#25423F',
  pumping: '#7FD1DC',
  pumpingContainer: '#22404D',
  temperature: '#F5A88E',
  temperatureContainer: '#47313A',
  sleepChart: '#7A70CC',
  listenGradient: ['#2B3A5C', '#31376A'],
  onListenGradient: '#E6E4F2',
  microphone: '#8DB6F0',
  onMicrophone: '#12213B',
  translucentWhite: 'rgba(255, 255, 255, 0.12)',
  translucentSurface: 'rgba(35, 39, 63, 0.5)',
};

const ACCENT_ALIASES = {
  bottle: 'primary',
  solids: 'warning',
  success: 'diaper',
  hungry: 'primary',
  tired: 'sleep',
  discomfort: 'warning',
  comfort: 'breast',
};

function addAliases(palette) {
  const colors = {
    ...palette,
    unsure: palette.onSurfaceVariant,
    unsureContainer: palette.surfaceVariant,
  };
  for (const [alias, accent] of Object.entries(ACCENT_ALIASES)) {
    colors[alias] = palette[accent];
    colors[`${alias}Container`] = palette[`${accent}Container`];
  }
  return colors;
}

export const DAY_COLORS = addAliases(DAY_PALETTE);
export const NIGHT_COLORS = addAliases(NIGHT_PALETTE);

// Fen has the same colors in both themes.
export const MASCOT_COLORS = {
  fur: '#F7C98F',
  darkFur: '#EDB06C',
  lightFur: '#FFF7EC',
  innerEar: '#FFB3B6',
  blush: '#FF9A9E',
  ink: '#2E3A59',
  white: '#FFFFFF',
  mouth: '#C8505E',
  brow: '#B9793A',
  blue: '#4A90E2',
  lightBlue: '#8EC5F7',
  paleBlue: '#BBD5F5',
  purple: '#7A6FD6',
  heart: '#F2647C',
  teat: '#F2A65A',
};
