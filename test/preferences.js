export const METRIC_PREFERENCES = {
  unitVolume: 'ml',
  unitTemp: 'C',
  decimalSeparator: '.',
  uses24HourClock: true,
};

export const US_PREFERENCES = {
  unitVolume: 'oz',
  unitTemp: 'F',
  decimalSeparator: '.',
  uses24HourClock: false,
};
