import packageJson from '../../../package.json';
import { EmptyState } from '../../components/EmptyState.js';
import { Screen } from '../../components/Screen.js';
import { ScreenHeader } from '../../components/ScreenHeader.js';
import { Article } from './Article.js';

const SECTIONS = [
  {
    icon: 'ear-hearing',
    title: 'Meet Fen',
    paragraphs: [
      'Fen is a fennec, with ears made for listening. Sound tells Fen that a baby is crying, but very little about why. Most of each guess comes from your log and your answers.',
    ],
  },
  {
    icon: 'hand-heart-outline',
    accent: 'breast',
    title: 'Recordings that taught Fen',
    paragraphs: [
      'Donate-a-cry corpus, labelled by the contributing parents. ODbL 1.0. github.com/gveres/donateacry-corpus',
      'ESC-10 and ESC-50, by K. J. Piczak and each clip’s author. The clips are CC0 or CC BY; the ESC-50 compilation is CC BY-NC 3.0. github.com/karolpiczak/ESC-50',
      'speechocean762, by Junbo Zhang and others. CC BY 4.0. github.com/jimbozhang/speechocean762',
      'The librosa example recordings, by each recording’s author. CC BY or public domain. github.com/librosa/data',
    ],
  },
  {
    icon: 'book-open-outline',
    accent: 'diaper',
    title: 'Also with thanks',
    paragraphs: [
      'Safety and care information draws on guidance from the NHS, the American Academy of Pediatrics and the WHO. None of them has reviewed or endorsed Fennlet.',
      'The typeface is Nunito (SIL Open Font License). The icons are Material Design Icons (Apache 2.0).',
    ],
  },
];

export function AboutScreen() {
  return (
    <Screen header={<ScreenHeader title="About" />}>
      <EmptyState title="Fennlet" message={`Version ${packageJson.version}`} />
      <Article sections={SECTIONS} />
    </Screen>
  );
}
