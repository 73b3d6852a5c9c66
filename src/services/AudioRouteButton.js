export const AudioRouteButton = () => null;
