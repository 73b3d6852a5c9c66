import { useNavigation } from '@react-navigation/native';
import { isSameDay } from 'date-fns/isSameDay';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { FeatureRow } from '../../components/FeatureRow.js';
import { FREE_DAILY_MESSAGE_LIMIT } from '../../domain/chat/limits.js';
import { hasProAccess } from '../../domain/subscription.js';
import { useAppStore } from '../../hooks/useAppStore.js';
import { useNow } from '../../hooks/useNow.js';

/** Explains the refusal of a question asked at `refusedAt`, until that day ends. */
export function DailyLimitCard({ refusedAt }) {
  const navigation = useNavigation();
  const now = useNow();
  const isPro = useAppStore('settingsStore', (state) => hasProAccess(state.settings, now));
  if (!isSameDay(refusedAt, now)) return null;

  if (isPro) {
    return (
      <Card>
        <FeatureRow
          icon="cloud-alert"
          accent="warning"
          title="Couldn’t confirm Fennlet Pro"
          subtitle="Your subscription is safe. Please retry in a moment."
        />
      </Card>
    );
  }
  return (
    <Card>
      <FeatureRow
        icon="weather-night"
        accent="sleep"
        title={`That’s today’s ${FREE_DAILY_MESSAGE_LIMIT} free questions`}
        subtitle="You get more at midnight. Urgent questions never count."
      />
      <Button
        label="Get unlimited questions"
        variant="tonal"
        isCompact
        onPress={() => navigation.navigate('Paywall', { reason: 'questions' })}
      />
    </Card>
  );
}
