export const AccountNavigator = () => null;
