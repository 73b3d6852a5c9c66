const ML_PER_OUNCE = 29.5735;

export const convertToMl = (amount, unitVolume) =>
  unitVolume === 'oz' ? amount * ML_PER_OUNCE : amount;

export const convertFromMl = (amountMl, unitVolume) =>
  unitVolume === 'oz' ? amountMl / ML_PER_OUNCE : amountMl;

export function convertToCelsius(temperature, unitTemp) {
  if (unitTemp === 'C') return temperature;
  // Ten decimals remove floating-point error, which would put 96.8 °F below the 36 °C threshold.
  return Number((((temperature - 32) * 5) / 9).toFixed(10));
}

export const convertFromCelsius = (tempC, unitTemp) =>
  unitTemp === 'F' ? (tempC * 9) / 5 + 32 : tempC;
