import { useNavigation } from '@react-navigation/native';
import { SettingsGroup } from '../../components/SettingsGroup.js';
import { SettingsRow } from '../../components/SettingsRow.js';
import { describeEntry } from '../../domain/log/describeEntry.js';
import { useAppStore } from '../../hooks/useAppStore.js';
import { usePreferences } from '../../hooks/usePreferences.js';

// For each collection: the row of a record, and the route on which it can be corrected.
const ROW_BUILDERS = {
  children: (child) => ({
    icon: 'baby-face-outline',
    title: `${child.name}’s profile`,
    route: ['Settings', { screen: 'EditChild', params: { childId: child.id } }],
  }),
  entries: (entry, preferences) => ({
    icon: 'notebook-outline',
    title: describeEntry(entry, preferences),
    route: ['LogEntry', { childId: entry.childId, type: entry.type, entry }],
  }),
  milestones: ({ id, childId, title }) => ({
    icon: 'star-four-points-outline',
    title,
    route: ['Milestone', { screen: 'MilestoneForm', params: { childId, milestoneId: id } }],
  }),
  reads: ({ childId }) => ({
    icon: 'ear-hearing',
    title: 'Cry read',
    subtitle: 'Try Sync now, or delete it from History',
    route: ['Cry', { screen: 'CryHistory', params: { childId } }],
  }),
};

export function RejectedRecords() {
  const navigation = useNavigation();
  const preferences = usePreferences();
  const rejections = useAppStore('syncStore', (state) => state.rejections);
  if (rejections.length === 0) return null;

  return (
    <SettingsGroup title="Couldn’t be synced">
      {rejections.map(({ collection, record }) => {
        const { route, ...rowProps } = ROW_BUILDERS[collection](record, preferences);
        return (
          <SettingsRow
            key={record.id}
            accent="warning"
            subtitle="Check it and save it again"
            onPress={() => navigation.navigate(...route)}
            {...rowProps}
          />
        );
      })}
    </SettingsGroup>
  );
}
