export const TransferNavigator = () => null;
