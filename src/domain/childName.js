const MAX_SHORT_NAME_LENGTH = 12;

/** Returns the name to use inside a sentence: the first word of a long name. */
export const getShortName = ({ name }) =>
  name.length <= MAX_SHORT_NAME_LENGTH ? name : name.split(' ')[0];
