import { useKeyboardState } from 'react-native-keyboard-controller';
import { Banner } from '../../components/Banner.js';
import { DoctorLink } from '../../components/DoctorLink.js';
import { parseMeasurement, TEMPERATURE } from '../../domain/log/measurements.js';
import { getTemperatureAdvice } from '../../domain/log/temperatureAdvice.js';
import { useServices } from '../../hooks/useServices.js';
import { NumberStepper } from './NumberStepper.js';

function Advice({ advice }) {
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  // Above the keyboard, a small phone has room for one line.
  if (isKeyboardVisible) return <DoctorLink label={advice.headline} color="error" isCentered />;

  return (
    <Banner tone="error" title={advice.headline} message={advice.explanation}>
      <DoctorLink label="When to call a doctor" color="error" />
    </Banner>
  );
}

export function TemperatureField({ form, child }) {
  const { clock } = useServices();
  const { values, preferences } = form;
  const advice = getTemperatureAdvice({
    tempC: parseMeasurement(values.numberText, TEMPERATURE, preferences).value,
    birthDate: child.birthDate,
    measuredAt: values.startAt ?? clock.now(),
  });
  const isRejected = Boolean(form.getError('numberText')) && values.numberText !== '';

  return (
    <>
      <NumberStepper
        form={form}
        measurement={TEMPERATURE}
        label="Temperature"
        color={advice ? 'error' : 'onSurface'}
        autoFocus={!form.isStored}
      />
      {advice && <Advice advice={advice} />}
      {isRejected && <DoctorLink isCentered />}
    </>
  );
}
