export const formatEntryCount = (count) =>
  `${count.toLocaleString()} ${count === 1 ? 'entry' : 'entries'}`;
