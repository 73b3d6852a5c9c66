import { useRef } from 'react';
import { ScrollView } from 'react-native';
import { SPACING } from '../constants/theme.js';

// Leaves room for the field's error message.
const FIELD_MARGIN = SPACING.xxl;

/** A ScrollView that keeps its focused field in view while the keyboard shrinks it. */
export function FormScrollView(scrollViewProps) {
  const scrollViewRef = useRef(null);
  const focusedFieldRef = useRef(null);
  const heightRef = useRef(Infinity);

  function revealFocusedField({ nativeEvent: { layout } }) {
    const hasShrunk = layout.height < heightRef.current;
    heightRef.current = layout.height;
    if (!hasShrunk || !scrollViewRef.current) return;

    const contentView = scrollViewRef.current.getInnerViewRef();
    focusedFieldRef.current?.measureLayout(contentView, (left, top, width, height) => {
      const bottomAlignedY = top + height + FIELD_MARGIN - layout.height;
      const y = Math.max(0, Math.min(top, bottomAlignedY));
      scrollViewRef.current?.scrollTo({ y, animated: false });
    });
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      alwaysBounceVertical={false}
      onFocus={({ target }) => {
        // Focus events also bubble from buttons; only a TextInput has `clear`.
        focusedFieldRef.current = target.clear ? target : null;
      }}
      onBlur={() => {
        focusedFieldRef.current = null;
      }}
      onLayout={revealFocusedField}
      {...scrollViewProps}
    />
  );
}
