export const CryNavigator = () => null;
