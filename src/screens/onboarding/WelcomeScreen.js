import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { FeatureRow } from '../../components/FeatureRow.js';
import { Mascot } from '../../components/mascot/Mascot.js';
import { Screen } from '../../components/Screen.js';
import { Text } from '../../components/Text.js';
import { SPACING } from '../../constants/theme.js';
import { useAppStore } from '../../hooks/useAppStore.js';
import { useIsShortScreen } from '../../hooks/useIsShortScreen.js';

export function WelcomeScreen({ navigation }) {
  const isShortScreen = useIsShortScreen();
  const isSignedIn = useAppStore('accountStore', (state) => state.isSignedIn);

  const footer = (
    <>
      <Button label="Add your baby" onPress={() => navigation.navigate('FirstChild')} />
      <Button
        label={isSignedIn ? 'Join a family with a code' : 'I already have an account'}
        variant="text"
        onPress={() =>
          navigation.navigate('Account', { screen: isSignedIn ? 'JoinFamily' : 'SignIn' })
        }
      />
    </>
  );

  return (
    <Screen footer={footer} contentStyle={styles.content}>
      <View style={styles.greeting}>
        <Mascot size={isShortScreen ? 130 : 230} />
        <Text variant="headline" role="heading" align="center">
          Welcome to Fennlet
        </Text>
        <Text color="onSurfaceVariant" align="center">
          A second pair of ears for the early months.
        </Text>
      </View>
      <Card>
        <FeatureRow
          icon="ear-hearing"
          title="A best guess at each cry"
          subtitle="The sound never leaves your phone"
        />
        <FeatureRow
          icon="moon-waning-crescent"
          accent="sleep"
          title="Know when to wind down"
          subtitle="Nap windows for your baby’s age"
        />
        <FeatureRow
          icon="gesture-tap"
          accent="diaper"
          title="Log with one thumb"
          subtitle="Feeds, sleep and diapers in two taps"
        />
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center', gap: SPACING.xl },
  greeting: { alignItems: 'center', gap: SPACING.xs },
});
