export const SubscriptionSection = () => null;
