import { useNavigation } from '@react-navigation/native';

/** Returns functions that open the entry sheet. `startAt` makes a new entry a past one. */
export function useOpenEntrySheet() {
  const navigation = useNavigation();
  return {
    openNewEntry: ({ childId, type, startAt }) =>
      navigation.navigate('LogEntry', { childId, type, startAt }),
    openEntry: (entry) =>
      navigation.navigate('LogEntry', { childId: entry.childId, type: entry.type, entry }),
  };
}
