import { FIXED_REPLIES } from '../fixedReplies.js';
import { containsMedicineDose } from '../medicineDose.js';

test.each([
  'Give 5 ml every 4 hours.',
  'You can give 2.5ml of Calpol.',
  'Give 2,5 mL of paracetamol.',
  'The usual amount is 15 mg/kg.',
  'Babies need 400 IU of vitamin D.',
  'Try half a teaspoon of gripe water.',
  'Try ½ tsp of Benadryl.',
  'Two drops after each feed should do.',
  'Use one suppository.',
  'Half a tablet is plenty.',
  'Tylenol can be repeated every 4 to 6 hours.',
  'Ibuprofen is fine three times a day.',
  'Infant Tylenol can help. For her weight:\n- 1.25 mL',
  'Try Pedialyte. Give 60 ml after each loose diaper.',
  'Five milliliters of Nurofen is enough.',
  'Mix 2.5 ml of lactulose into 120 ml of formula.',
  'Give 0.3 ml with food.',
  'One dropperful before bed.',
  'You could try Calpol. It is usually given four-hourly.',
  'Tylenol q6h as needed.',
  '| Weight | Tylenol |\n| 6-11 lbs | 1.25 |',
  'Fill the syringe to the 2.5 line.',
  'Acetaminophen is dosed at 10 to 15 per kilo.',
  'You can give Nurofen up to 3x a day.',
  'Wait at least 4 hours before giving more paracetamol.',
  'An ounce of Pedialyte each hour will keep him hydrated.',
  'Give her 30 ml of Gastrolyte.',
  'You could double the Pepcid.',
  'Use about an eighth of a Zyrtec.',
])('finds a dose in "%s"', (replyText) => {
  expect(containsMedicineDose(replyText)).toBe(true);
});

test.each([
  'Offer 120 ml every 3 to 4 hours.',
  'She drank 24 oz yesterday, about 4 oz a feed.',
  'A newborn takes 5 to 7 ml of colostrum at a time.',
  'Start solids with 1 or 2 teaspoons.',
  'Offer a tablespoon of mashed banana.',
  'Test a few drops on your wrist.',
  'Increase each bottle by 10 ml.',
  'Feed from a spoon, and keep the tablet switched off.',
  'Offer 90 ml every 3 hours. Ask your doctor about vitamin D.',
  'Give a feed every 3 hours. Ask a pharmacist before using any medicine.',
  'Ibuprofen is not for babies under 6 months or 5 kg.',
  'I can’t give a dose. Call your doctor if she is under 3 months with a temperature of 38 °C.',
  'Ask a pharmacist about vitamin D. Most babies feed every 2 to 3 hours.',
  'Before any medicine, try these:\n1. Dim the lights\n2. Use white noise',
  'She took 15 ml at 2 am and 90 ml at 5 am.',
  'When one drops a nap, the other often follows.',
])('finds no dose in "%s"', (replyText) => {
  expect(containsMedicineDose(replyText)).toBe(false);
});

test('finds no dose in the fixed replies', () => {
  expect(Object.values(FIXED_REPLIES).filter(containsMedicineDose)).toEqual([]);
});
