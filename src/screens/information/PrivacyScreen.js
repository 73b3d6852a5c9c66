import { Screen } from '../../components/Screen.js';
import { ScreenHeader } from '../../components/ScreenHeader.js';
import { Article } from './Article.js';

const SECTIONS = [
  {
    icon: 'microphone-outline',
    title: 'Cries stay on your phone',
    paragraphs: [
      'The microphone is on only while you are on the Listen screen. The sound is analyzed on this phone and then discarded. Only the result is kept.',
    ],
  },
  {
    icon: 'cellphone-lock',
    accent: 'diaper',
    title: 'Without an account',
    paragraphs: [
      'Profiles, the log, cry results, milestones and photos are kept on this phone and in its own backups. We receive none of it.',
      'Fennlet has no ads and no analytics. Location data is removed from each photo that you add.',
    ],
  },
  {
    icon: 'account-multiple-outline',
    accent: 'sleep',
    title: 'With an account',
    paragraphs: [
      'Our server keeps your email address and time zone, and your family’s profiles, log, cry results, milestones and photos. Caregivers in your family can see and change them, and can see your email address.',
      'Your network address is used to limit sign-in attempts. If you subscribe, we check the receipt from Apple or Google and keep its status. We never see your payment details.',
    ],
  },
  {
    icon: 'chat-outline',
    accent: 'pumping',
    title: 'When you ask Fen',
    paragraphs: [
      'Your question goes to our server with a summary of the last 48 hours, which you can read first. The summary has no name, photo, note or sound.',
      'The server keeps the conversation for 24 hours, so that Fen can follow it. A reply that you report is kept for review.',
    ],
  },
  {
    icon: 'trash-can-outline',
    accent: 'temperature',
    title: 'Taking or deleting your data',
    paragraphs: [
      'In Settings you can export the log, delete a child’s profile, or delete everything, including your account. When a family’s last account is deleted, so is its data on our server.',
    ],
  },
];

export function PrivacyScreen() {
  return (
    <Screen header={<ScreenHeader title="Privacy" />}>
      <Article sections={SECTIONS} />
    </Screen>
  );
}
