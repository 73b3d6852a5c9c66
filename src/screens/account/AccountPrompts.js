export const AccountPrompts = () => null;
