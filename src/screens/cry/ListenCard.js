export const ListenCard = () => null;
