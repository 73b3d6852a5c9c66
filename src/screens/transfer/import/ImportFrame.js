import { Screen } from '../../../components/Screen.js';
import { ScreenHeader } from '../../../components/ScreenHeader.js';

/** The frame that every step of the import shares. */
export const ImportFrame = (screenProps) => (
  <Screen header={<ScreenHeader title="Import a log" />} {...screenProps} />
);
