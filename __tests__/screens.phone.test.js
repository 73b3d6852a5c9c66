import { launchApp, launchAppWithFamily, renderRegisteredApp } from '../test/phone/launchApp.js';
import { screen } from '@testing-library/react-native';
import { INVITATION_CODE } from '../test/phone/apiMock.js';
import {
  completeSignIn,
  pickImportFile,
  readCry,
  requestSignInCode,
  signInFromSettings,
} from '../test/phone/flows.js';
import { pickDate, tapControls, typeText } from '../test/phone/gestures.js';

// A row holds the expected heading and the labels of the controls that lead to it.

const expectHeading = (name) => expect(screen.getByRole('heading', { name })).toBeOnTheScreen();

describe('on a new phone', () => {
  beforeEach(launchApp);

  test('opens on Welcome', () => {
    expectHeading('Welcome to Fennlet');
  });

  test('ends onboarding on Home with the new child', async () => {
    await tapControls('Add your baby');
    await typeText('Name', 'Mia');
    await tapControls('Continue');
    await pickDate(/^Birth date/, new Date('2025-11-07T12:00'));
    await tapControls('Continue', 'Choose photo', 'Girl', 'Continue', 'Start using Fennlet');

    expect(screen.getByRole('radio', { name: 'Mia, 9 weeks' })).toBeChecked();
  });

  test('asks for the emailed code', async () => {
    await tapControls('I already have an account');
    await requestSignInCode();
    expectHeading('Check your email');
  });

  test('ends the restore of an empty account', async () => {
    await tapControls('I already have an account');
    await completeSignIn();
    expectHeading('You’re signed in');
  });
});

describe('with a family', () => {
  beforeEach(launchAppWithFamily);

  test.each([
    ['Breastfeed', ['Log breast']],
    ['Bottle', ['Log bottle']],
    ['Sleep', ['Log sleep', 'Start timer', /^Sleeping for/]],
    ['Diaper', [/^Last diaper/]],
    ['Solids', ['Log solids']],
    ['Pumping', ['Log pumping']],
    ['Temperature', ['Log temperature']],
    ['Note', ['Log diaper', 'Add a note']],
    ['Discard your changes?', ['Log bottle', 'Increase', 'Close']],
    ['Add a child', ['Add child']],
    ['May Fen use the microphone?', [/^Listen to cry/]],
    ['Listening to Mia', [/^Listen to cry/, 'Continue']],
    ['Add an entry', ['Day', 'Add an entry']],
    ['Daily rhythm', ['Day', 'Week']],
    ['Sound timer', ['Sounds', /^Sound timer/]],
    ['Gentle on little ears', ['Sounds', 'Play White noise']],
    ['What Fen sees', ['Ask', /See what is sent$/]],
    ['New milestone', ['Milestones', 'Add a milestone']],
    ['Delete this milestone?', ['Milestones', /^First smile/, 'Delete milestone']],
    ['Share with family', ['Milestones', 'Share First smile']],
    ['Delete Leo’s profile?', ['Settings', /^Leo/, 'Delete profile']],
    ['Fennlet Pro', ['Settings', /^Get Fennlet Pro/]],
    ['Report for the doctor', ['Settings', /^Report for the doctor/]],
    ['Export the log', ['Settings', /^Export the log/]],
    ['When to call a doctor', ['Settings', 'When to call a doctor']],
    ['About', ['Settings', 'About Fennlet']],
    ['Privacy', ['Settings', 'Privacy']],
    ['Terms', ['Settings', 'Terms']],
    ['Delete all data?', ['Settings', 'Delete all data', 'Delete all data']],
  ])('opens "%s"', async (heading, labels) => {
    await tapControls(...labels);
    expectHeading(heading);
  });

  test.each([
    ['What was it?', ['No']],
    ['How Fen guesses', ['How Fen guesses']],
    ['Best guess', ['Cry history', /Not answered$/]],
  ])('opens "%s" after a cry read', async (heading, labels) => {
    await readCry();
    await tapControls(...labels);
    expectHeading(heading);
  });

  test.each([
    ['Sign out?', [/^Account,/, 'Sign out']],
    ['Delete my account too?', [/^Account,/, 'Delete account', 'Delete my account too']],
    ['Invite a caregiver', [/^Family,/, 'Invite a caregiver']],
  ])('opens "%s" after signing in', async (heading, labels) => {
    await signInFromSettings();
    await tapControls(...labels);
    expectHeading(heading);
  });

  test('previews an invitation', async () => {
    await signInFromSettings();
    await tapControls(/^Family,/, 'Join a family with a code');
    await typeText('Invitation code', INVITATION_CODE);
    await tapControls('Continue');
    expectHeading('Join this family?');
  });

  test('finishes an import', async () => {
    await pickImportFile('nara.csv');
    await tapControls('Import 4 entries');
    expectHeading('4 entries added');
  });

  test('hides the screen behind a sheet from screen readers', async () => {
    await tapControls('Day', 'Add an entry');
    expect(screen.queryByRole('tab', { name: 'Home' })).toBeNull();
  });
});

test('explains that a build without an API address has no accounts', async () => {
  delete process.env.EXPO_PUBLIC_API_URL;
  await launchApp();
  await tapControls('I already have an account');
  await requestSignInCode();
  expect(screen.getByText(/^This version of Fennlet has no server/)).toBeOnTheScreen();
});

test('starts the development entry with its controls', async () => {
  require('../dev/index.js');
  await renderRegisteredApp();
  await tapControls('Development controls', 'Add a sample family');
  expect(screen.getByRole('radio', { name: /^Mia, 9 weeks/ })).toBeOnTheScreen();
});
