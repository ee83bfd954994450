import type { ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';

/** Takes a tap beside a dialog. */
export function Backdrop({ onPress }: { onPress(): void }): ReactNode {
  return <Pressable aria-hidden tabIndex={-1} onPress={onPress} style={StyleSheet.absoluteFill} />;
}
