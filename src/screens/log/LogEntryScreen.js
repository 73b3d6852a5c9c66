export const LogEntryScreen = () => null;
