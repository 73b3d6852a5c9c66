import { StyleSheet, View } from 'react-native';
import { DoctorLink } from '../../components/DoctorLink.js';
import { Icon } from '../../components/Icon.js';
import { Text } from '../../components/Text.js';
import { SPACING } from '../../constants/theme.js';
import { classifyReply, getEmergencyHeading } from '../../domain/chatSafety.js';
import { useColors } from '../../hooks/useColors.js';
import { Bubble } from './Bubble.js';
import { ReportButton } from './ReportButton.js';

export function ReplyBubble({ reply, canReport }) {
  const colors = useColors();
  const category = classifyReply(reply.text);
  const isEmergency = category === 'emergency';

  return (
    <View style={styles.row}>
      <Bubble
        side="start"
        background={isEmergency ? 'errorContainer' : 'surface'}
        style={[styles.bubble, isEmergency && { borderWidth: 1.5, borderColor: colors.error }]}
      >
        {isEmergency && (
          <View style={styles.heading}>
            <Icon name="phone-alert" color="error" />
            <Text variant="title" color="error" role="heading" style={styles.headingText}>
              {getEmergencyHeading(reply.text)}
            </Text>
          </View>
        )}
        {reply.text.split(/\n{2,}/).map((paragraph, index) => (
          <Text key={index} selectable variant={isEmergency && index === 0 ? 'subtitle' : 'body'}>
            {paragraph}
          </Text>
        ))}
        {category !== 'general' && (
          <DoctorLink label="When to call a doctor" color={isEmergency ? 'error' : 'primary'} />
        )}
      </Bubble>
      <ReportButton reply={reply} isDisabled={!canReport} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', marginEnd: -SPACING.sm },
  bubble: { flexShrink: 1 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  headingText: { flexShrink: 1 },
});
