import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { FieldError } from '../../components/FieldError.js';
import { IconButton } from '../../components/IconButton.js';
import { Text } from '../../components/Text.js';
import {
  MAX_FONT_SCALE,
  MIN_TOUCH_SIZE,
  RADIUS,
  SPACING,
  TEXT_STYLES,
} from '../../constants/theme.js';
import { MAX_QUESTION_LENGTH } from '../../domain/chat/limits.js';
import { getShortName } from '../../domain/childName.js';
import { formatCount } from '../../domain/format.js';
import { useAppStore } from '../../hooks/useAppStore.js';
import { useColors } from '../../hooks/useColors.js';

const MAX_LINE_COUNT = 4;
const VERTICAL_PADDING = (MIN_TOUCH_SIZE - TEXT_STYLES.body.lineHeight) / 2;

export function Composer({ child, isDisabled, onSend }) {
  const colors = useColors();
  const draft = useAppStore('chatStore', (state) => state.draftsByChildId[child.id] ?? '');
  const setDraft = useAppStore('chatStore', (state) => state.setDraft);
  const [isFocused, setIsFocused] = useState(false);
  const placeholder = `Ask about ${getShortName(child)}…`;
  const text = draft.trim();
  const excessLength = text.length - MAX_QUESTION_LENGTH;
  const canSend = !isDisabled && text !== '' && excessLength <= 0;
  const backgroundColor = isDisabled ? colors.translucentSurface : colors.surface;
  const borderColor = isFocused && !isDisabled ? colors.primary : backgroundColor;

  function sendDraft() {
    if (!canSend) return;
    setDraft(child.id, '');
    onSend(text);
  }

  return (
    <>
      <FieldError
        message={excessLength > 0 && `Too long by ${formatCount(excessLength, 'character')}`}
      />
      <View style={[styles.field, { backgroundColor, borderColor }]}>
        <View style={styles.inputArea}>
          {/* This invisible copy of the text gives the input its height. */}
          <Text
            aria-hidden
            numberOfLines={MAX_LINE_COUNT}
            style={[styles.text, styles.sizer]}
          >{`${draft || placeholder} `}</Text>
          <TextInput
            aria-label="Your question"
            aria-disabled={isDisabled}
            multiline
            editable={!isDisabled}
            value={draft}
            placeholder={placeholder}
            placeholderTextColor={colors.onSurfaceVariant}
            cursorColor={colors.primary}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            enterKeyHint="send"
            submitBehavior="submit"
            onChangeText={(changedDraft) => setDraft(child.id, changedDraft)}
            onSubmitEditing={sendDraft}
            onFocus={() => setIsFocused(true)}
            onBlur={() => setIsFocused(false)}
            style={[styles.text, styles.input, { color: colors.onSurface }]}
          />
        </View>
        <IconButton
          icon="arrow-up"
          label="Send"
          variant="primary"
          isDisabled={!canSend}
          onPress={sendDraft}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    borderRadius: RADIUS.sheet,
    borderWidth: 2,
    padding: SPACING.xs,
  },
  inputArea: { flex: 1 },
  text: { marginHorizontal: SPACING.md },
  sizer: { marginVertical: VERTICAL_PADDING, opacity: 0 },
  input: {
    ...TEXT_STYLES.body,
    position: 'absolute',
    inset: 0,
    paddingHorizontal: 0,
    paddingVertical: VERTICAL_PADDING,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
