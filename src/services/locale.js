import { getCalendars, getLocales } from 'expo-localization';

export const createLocale = () => ({
  /** Returns the phone's units, decimal separator, clock format and time zone. */
  getDefaults() {
    const [locale] = getLocales();
    const [calendar] = getCalendars();
    return {
      unitVolume: locale.measurementSystem === 'us' ? 'oz' : 'ml',
      unitTemp: locale.temperatureUnit === 'fahrenheit' ? 'F' : 'C',
      decimalSeparator: locale.decimalSeparator === ',' ? ',' : '.',
      uses24HourClock: calendar.uses24hourClock ?? true,
      timeZone: calendar.timeZone ?? 'UTC',
    };
  },
});
