import { Screen } from '../../components/Screen.js';
import { ScreenHeader } from '../../components/ScreenHeader.js';
import { Article } from './Article.js';

const SECTIONS = [
  {
    icon: 'stethoscope',
    accent: 'temperature',
    title: 'Not medical advice',
    paragraphs: [
      'Fennlet is not a medical device or a baby monitor. Cry reads, nap times and Fen’s answers are guesses, and can be wrong. If you are worried about your baby, call a doctor.',
    ],
  },
  {
    icon: 'star-four-points-outline',
    accent: 'warning',
    title: 'Free use and Fennlet Pro',
    paragraphs: [
      'Five cry reads in all and ten questions a day are free. Fennlet Pro removes both limits. Everything else is free.',
      'Pro is billed by the App Store or Google Play, at the price shown before you buy. It renews automatically until you cancel it there, at least 24 hours before the period ends. The store handles refunds.',
      'Deleting the app or your account doesn’t cancel a subscription.',
    ],
  },
  {
    icon: 'image-outline',
    accent: 'breast',
    title: 'What you add is yours',
    paragraphs: [
      'We store your log and photos only to show them to you and the caregivers you invite. Add only what you have the right to share, and give an invitation code only to someone you trust.',
    ],
  },
  {
    icon: 'cloud-outline',
    title: 'Availability',
    paragraphs: [
      'Sync and Ask Fen need our server, which can be unavailable at times. Your phone can delay or silence a reminder, so don’t rely on one for feeds or medicine.',
    ],
  },
];

export function TermsScreen() {
  return (
    <Screen header={<ScreenHeader title="Terms" />}>
      <Article sections={SECTIONS} />
    </Screen>
  );
}
