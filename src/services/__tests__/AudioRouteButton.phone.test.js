import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform, Text } from 'react-native';
import { AudioRouteButton } from '../AudioRouteButton.js';

const mockAudioRoute = { showOutputSwitcher: jest.fn() };

jest.mock('expo', () => ({
  requireNativeModule: (name) => ({ AudioRoute: mockAudioRoute })[name],
  requireNativeView: (name) => `${name}View`,
}));

const renderButton = (showPicker) => <Text onPress={showPicker}>Speaker</Text>;

beforeEach(() =>
  render(<AudioRouteButton iconColor="navy" activeIconColor="blue" renderButton={renderButton} />),
);

if (Platform.OS === 'ios') {
  test('renders the system route picker in the given colors', () => {
    expect(screen.toJSON()).toMatchObject({
      type: 'AudioRouteView',
      props: { iconColor: 'navy', activeIconColor: 'blue' },
    });
  });
} else {
  test('opens the system output switcher on a press', async () => {
    await fireEvent.press(screen.getByText('Speaker'));

    expect(mockAudioRoute.showOutputSwitcher).toHaveBeenCalledWith();
  });
}
