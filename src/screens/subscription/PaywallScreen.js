export const PaywallScreen = () => null;
