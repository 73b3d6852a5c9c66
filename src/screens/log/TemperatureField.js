import { useWindowDimensions } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Banner } from '../../components/Banner.js';
import { DoctorLink } from '../../components/DoctorLink.js';
import { parseMeasurement, TEMPERATURE } from '../../domain/log/measurements.js';
import { getTemperatureAdvice } from '../../domain/log/temperatureAdvice.js';
import { useServices } from '../../hooks/useServices.js';
import { NumberStepper } from './NumberStepper.js';

const MAX_BANNER_FONT_SCALE = 1.5;

function Advice({ advice }) {
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const { fontScale } = useWindowDimensions();
  // The footer does not scroll, so with the keyboard or the largest text it has room for one line.
  if (isKeyboardVisible || fontScale > MAX_BANNER_FONT_SCALE) {
    return <DoctorLink label={advice.headline} color="error" isCentered />;
  }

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
