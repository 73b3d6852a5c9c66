// An entry type is also its key in the palette.
export const ENTRY_ICONS = {
  breast: 'mother-nurse',
  bottle: 'baby-bottle-outline',
  sleep: 'power-sleep',
  diaper: 'diaper-outline',
  solids: 'food-apple-outline',
  pumping: 'water-outline',
  temperature: 'thermometer',
};
