import { getShortName } from '../childName.js';

test.each([
  ['Baby A', 'Baby A'],
  ['Maximiliana Wilhelmina', 'Maximiliana'],
  ['Oluwadamilolami', 'Oluwadamilolami'],
])('the short name of %s is %s', (name, expectedName) => {
  expect(getShortName({ name })).toBe(expectedName);
});
