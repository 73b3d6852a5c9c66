import { useTheme } from 'react-native-paper';

/** Returns the current palette of src/constants/colors.js. */
export const useColors = () => useTheme().colors;
