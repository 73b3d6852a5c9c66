export const MilestonesScreen = () => null;
