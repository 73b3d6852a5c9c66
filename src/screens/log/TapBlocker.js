import { useEffect, useEffectEvent } from 'react';
import { StyleSheet, View } from 'react-native';

const DOUBLE_TAP_TIMEOUT_MS = 250;

/** Covers the screen invisibly, and calls `onTimeout` once a tap can no longer be a repeat. */
export function TapBlocker({ onTimeout }) {
  const handleTimeout = useEffectEvent(() => onTimeout());

  useEffect(() => {
    const timeoutId = setTimeout(() => handleTimeout(), DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timeoutId);
  }, []);

  return <View collapsable={false} style={StyleSheet.absoluteFill} />;
}
