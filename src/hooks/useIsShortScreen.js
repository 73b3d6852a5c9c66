import { useWindowDimensions } from 'react-native';
import { SHORT_SCREEN_HEIGHT } from '../constants/theme.js';

export const useIsShortScreen = () => useWindowDimensions().height < SHORT_SCREEN_HEIGHT;
