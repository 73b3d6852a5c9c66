import { findSoundTrack } from '../../../constants/soundCatalog.js';
import { getTip, selectTipTitles } from '../tips.js';

const LOW_SCORES = { hungry: 0.1, tired: 0.1, discomfort: 0.1, comfort: 0.1, unsure: 0.1 };

test.each([
  ['hungry', 1, 'breast', ['Offer a feed', 'Look for hunger cues']],
  ['hungry', 7, 'bottle', ['Offer a bottle', 'Offer some food']],
  ['hungry', 1, undefined, ['Offer a feed', 'Offer a bottle']],
  ['tired', 11, 'breast', ['Settle for sleep', 'Play white noise']],
  ['tired', 12, 'breast', ['Wind down for sleep', 'Play white noise']],
  ['discomfort', 5, 'breast', ['Check the diaper', 'Try a burp']],
  ['discomfort', 6, 'breast', ['Check the diaper', 'Check for teething']],
  ['comfort', 2, 'breast', ['Hold close', 'Play womb sounds']],
  ['comfort', 3, 'breast', ['Have a cuddle', 'Play a lullaby']],
])('%s at %i months after feed type %s gives %j', (topLabel, ageMonths, lastFeedType, expected) => {
  const scores = { ...LOW_SCORES, [topLabel]: 0.6 };

  expect(selectTipTitles({ scores, topLabel, ageMonths, lastFeedType })).toEqual(expected);
});

test('a close runner-up adds a third tip', () => {
  const scores = { ...LOW_SCORES, tired: 0.45, discomfort: 0.25 };

  expect(selectTipTitles({ scores, topLabel: 'tired', ageMonths: 1 })[2]).toBe('Check the diaper');
});

test('unsure gives a checklist of the three highest needs in order', () => {
  const scores = { hungry: 0.2, tired: 0.35, discomfort: 0.3, comfort: 0.1, unsure: 0.05 };

  expect(selectTipTitles({ scores, topLabel: 'unsure', ageMonths: 1 })).toEqual([
    'Settle for sleep',
    'Check the diaper',
    'Offer a feed',
  ]);
});

test.each(['Play white noise', 'Play womb sounds', 'Play a lullaby'])(
  '"%s" refers to a track in the catalog',
  (title) => {
    expect(findSoundTrack(getTip(title).action.trackId)).toBeTruthy();
  },
);

test('an unknown title gives a tip without an action', () => {
  expect(getTip('Go for a walk')).toEqual({ title: 'Go for a walk', icon: 'lightbulb-outline' });
});
