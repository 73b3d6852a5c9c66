export const CompactPlayerBar = () => null;
