export const AccountControls = () => null;
