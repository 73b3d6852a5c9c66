export const MicrophoneControls = () => null;
