import { useAppStore } from '../src/hooks/useAppStore.js';

const NOTICE = { text: 'On a phone, this opens the system’s speaker picker.' };

export function FakeAudioRouteButton({ renderButton }) {
  const showNotice = useAppStore('noticeStore', (state) => state.showNotice);
  return renderButton(async () => showNotice(NOTICE));
}
