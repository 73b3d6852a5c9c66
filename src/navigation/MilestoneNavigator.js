export const MilestoneNavigator = () => null;
