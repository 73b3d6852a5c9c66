import { subMinutes } from 'date-fns/subMinutes';
import { ChoiceButtons } from '../../components/ChoiceButtons.js';
import { DateTimeField } from '../../components/DateTimeField.js';
import { formatDuration, formatTime } from '../../domain/format.js';
import { getDurationChanges, getTimeChanges } from '../../domain/log/entryForm.js';
import { getMinutesBetween } from '../../domain/time.js';
import { useNow } from '../../hooks/useNow.js';

const toDurationOption = (minutes) => ({ value: minutes, label: formatDuration(minutes) });

const TIMER_FIELDS = {
  sleep: {
    startLabel: 'Fell asleep',
    endLabel: 'Woke up',
    statusOptions: [
      { value: true, label: 'Asleep now' },
      { value: false, label: 'Already awake' },
    ],
    durationOptions: [30, 45, 60, 120].map(toDurationOption),
  },
  breast: {
    startLabel: 'Started',
    endLabel: 'Ended',
    statusOptions: [
      { value: true, label: 'Feeding now' },
      { value: false, label: 'Already fed' },
    ],
    durationOptions: [5, 10, 15, 20].map(toDurationOption),
  },
};

const BACKDATE_OPTIONS = [5, 15, 30].map((minutes) => ({
  value: minutes,
  label: `${minutes} min ago`,
}));

function TimeField({ form, name, label, now }) {
  const { values, preferences } = form;
  const unsetText = values.isEndRequired ? 'Choose' : `Now, ${formatTime(now, preferences)}`;
  // The picker for a forgotten timer's end opens at its start, which is nearer than now.
  const unsetValue = values.isEndRequired ? values.startAt : null;

  return (
    <DateTimeField
      label={label}
      mode="datetime"
      value={values[name] ?? unsetValue}
      valueText={values[name] ? undefined : unsetText}
      error={form.getError(name)}
      onChange={(pickedAt) =>
        form.changeValues(getTimeChanges({ values, field: name, pickedAt, now }))
      }
    />
  );
}

export function TimeFields({ form }) {
  const now = useNow();
  const { values, changeValues } = form;
  const timerFields = TIMER_FIELDS[form.entry.type];
  const hasEnd = Boolean(timerFields) && !values.isRunning;
  const endAt = (hasEnd && values.endAt) || now;
  const elapsedMinutes = Math.floor(getMinutesBetween(values.startAt ?? now, endAt));

  function backdateStart(minutes) {
    // Pressing the selected option again returns to now.
    const startAt = minutes === elapsedMinutes ? null : subMinutes(now, minutes);
    changeValues({ startAt, fixedTime: 'endAt' });
  }

  return (
    <>
      {form.isTimer && (
        <ChoiceButtons
          label="Status"
          options={timerFields.statusOptions}
          value={values.isRunning}
          onChange={(isRunning) => changeValues({ isRunning })}
        />
      )}
      <TimeField form={form} name="startAt" label={timerFields?.startLabel ?? 'Time'} now={now} />
      {!hasEnd && !form.entry.startAt && (
        <ChoiceButtons
          label="How long ago"
          options={BACKDATE_OPTIONS}
          value={elapsedMinutes}
          onChange={backdateStart}
        />
      )}
      {hasEnd && (
        <>
          <TimeField form={form} name="endAt" label={timerFields.endLabel} now={now} />
          <ChoiceButtons
            label="Duration"
            options={timerFields.durationOptions}
            value={elapsedMinutes}
            onChange={(durationMinutes) =>
              changeValues(getDurationChanges({ values, durationMinutes, now }))
            }
          />
        </>
      )}
    </>
  );
}
