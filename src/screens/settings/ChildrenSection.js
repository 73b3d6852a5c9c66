import { useNavigation } from '@react-navigation/native';
import { Avatar } from '../../components/Avatar.js';
import { SettingsGroup } from '../../components/SettingsGroup.js';
import { SettingsRow } from '../../components/SettingsRow.js';
import { formatFullDate } from '../../domain/format.js';
import { parseCalendarDate } from '../../domain/time.js';
import { useAppStore } from '../../hooks/useAppStore.js';

const describeChild = (child) =>
  child.archived ? 'Archived' : `Born ${formatFullDate(parseCalendarDate(child.birthDate))}`;

export function ChildrenSection() {
  const navigation = useNavigation();
  const children = useAppStore('childStore', (state) => state.children);

  return (
    <SettingsGroup title="Children">
      {children.map((child) => (
        <SettingsRow
          key={child.id}
          leading={<Avatar child={child} />}
          title={child.name}
          subtitle={describeChild(child)}
          onPress={() => navigation.navigate('EditChild', { childId: child.id })}
        />
      ))}
      <SettingsRow
        icon="plus"
        title="Add a child"
        onPress={() => navigation.navigate('AddChild')}
      />
    </SettingsGroup>
  );
}
