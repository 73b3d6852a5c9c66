export const SoundSafetyNote = () => null;
