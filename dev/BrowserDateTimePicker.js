import { format } from 'date-fns/format';
import { FONT_FAMILIES, RADIUS, SPACING } from '../src/constants/theme.js';
import { toCalendarDate } from '../src/domain/time.js';
import { useColors } from '../src/hooks/useColors.js';

const INPUTS = {
  date: {
    type: 'date',
    pattern: 'yyyy-MM-dd',
    toLocalTime: (text, value) => `${text}T${format(value, 'HH:mm')}`,
  },
  time: {
    type: 'time',
    pattern: 'HH:mm',
    toLocalTime: (text, value) => `${toCalendarDate(value)}T${text}`,
  },
  datetime: { type: 'datetime-local', pattern: "yyyy-MM-dd'T'HH:mm", toLocalTime: (text) => text },
};

export function BrowserDateTimePicker({ mode, value, minimumDate, maximumDate, isDark, onChange }) {
  const colors = useColors();
  const { type, pattern, toLocalTime } = INPUTS[mode];

  function handleChange({ target }) {
    const date = new Date(toLocalTime(target.value, value));
    if (!Number.isNaN(date.getTime())) onChange(date);
  }

  return (
    <input
      aria-label="Picker value"
      type={type}
      defaultValue={format(value, pattern)}
      min={minimumDate && format(minimumDate, pattern)}
      max={maximumDate && format(maximumDate, pattern)}
      onChange={handleChange}
      style={{
        margin: SPACING.xl,
        padding: SPACING.lg,
        border: 'none',
        borderRadius: RADIUS.field,
        font: `20px ${FONT_FAMILIES.extraBold}`,
        color: colors.onSurface,
        background: colors.surfaceVariant,
        colorScheme: isDark ? 'dark' : 'light',
      }}
    />
  );
}
