const MAX_NAME_LENGTH = 12;

/** Returns a name for the child that fits a one-line sentence. */
export const getShortName = ({ name }) => (name.length <= MAX_NAME_LENGTH ? name : 'your baby');
