// Each label is also a key of the palette and a pose of the mascot.

export const LABEL_TITLES = {
  hungry: 'Hungry',
  tired: 'Tired',
  discomfort: 'Discomfort',
  comfort: 'Wants comfort',
  unsure: 'Unsure',
};

export const LABEL_ICONS = {
  hungry: 'baby-bottle-outline',
  tired: 'power-sleep',
  discomfort: 'emoticon-sad-outline',
  comfort: 'heart-outline',
  unsure: 'help',
};

const CORRECTION_TEXTS = {
  hungry: 'Was hungry',
  tired: 'Was tired',
  discomfort: 'Was uncomfortable',
  comfort: 'Wanted comfort',
};

/** Returns `{ icon, color, text }` for the feedback of a read. */
export function describeFeedback({ feedback, actualLabel }) {
  if (feedback === 'matched') return { icon: 'check-circle', color: 'success', text: 'Matched' };
  if (feedback === 'none') {
    return {
      icon: 'dots-horizontal-circle-outline',
      color: 'onSurfaceVariant',
      text: 'Not answered',
    };
  }
  const text = CORRECTION_TEXTS[actualLabel] ?? 'Didn’t match';
  return { icon: 'swap-horizontal-circle', color: 'warning', text };
}
