const MAX_SHORT_NAME_LENGTH = 12;

/** Returns a name that fits a one-line sentence: the whole name, its first word or "your baby". */
export function getShortName({ name }) {
  if (name.length <= MAX_SHORT_NAME_LENGTH) return name;
  const [firstWord] = name.split(' ');
  return firstWord.length <= MAX_SHORT_NAME_LENGTH ? firstWord : 'your baby';
}
