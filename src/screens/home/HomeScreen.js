import { IconButton } from '../../components/IconButton.js';
import { Screen } from '../../components/Screen.js';
import { TabHeader } from '../../components/ScreenHeader.js';
import { useActiveChild } from '../../hooks/useChild.js';
import { ListenCard } from '../cry/ListenCard.js';

export function HomeScreen({ navigation }) {
  const child = useActiveChild();
  return (
    <Screen
      header={
        <TabHeader title={child.name}>
          <IconButton
            icon="cog-outline"
            label="Settings"
            onPress={() => navigation.navigate('Settings')}
          />
        </TabHeader>
      }
    >
      <ListenCard child={child} />
    </Screen>
  );
}
