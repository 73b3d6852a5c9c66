export const FakeAudioRouteButton = () => null;
