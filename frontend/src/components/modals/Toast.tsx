import { Icon, layout, useTheme } from '@batente/ui';
import { type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { useAppRuntime } from '../../runtime/contexts';
import { HEADER_HEIGHT } from '../layouts/Page';
import { createTopmostHook } from './layers';

const SHOWN_MS = { success: 3000, error: 7000 };

// Nothing can be drawn over a modal from outside it, so each dialog mounts a toast too and the topmost one shows.
const useIsTopmost = createTopmostHook();

/** `overHeader` keeps it clear of a tall dialog's title. */
export function Toast({ overHeader }: { overHeader?: boolean }): ReactNode {
  const { colors, tones } = useTheme();
  const { top } = useSafeAreaInsets();
  const { messages } = useAppRuntime();
  const toast = useStore(messages, (state) => state.toast);
  const isTopmost = useIsTopmost();

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(() => messages.setState({ toast: null }), SHOWN_MS[toast.tone]);
    return () => clearTimeout(timer);
  }, [toast, messages]);

  if (!toast || !isTopmost) return null;
  return (
    <View style={[styles.area, { top: top + (overHeader ? 4 : HEADER_HEIGHT + 8) }]}>
      <View
        role="alert"
        aria-live="polite"
        style={[styles.toast, { backgroundColor: tones[toast.tone].ink }]}
      >
        <Icon
          name={toast.tone === 'success' ? 'check-circle-outline' : 'alert-circle-outline'}
          color={colors.surface}
        />
        <Text variant="titleSmall" style={{ color: colors.surface, flexShrink: 1 }}>
          {toast.text}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  area: {
    position: 'absolute',
    left: layout.gap,
    right: layout.gap,
    flexDirection: 'row',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: 8,
    maxWidth: 560,
    padding: 14,
    borderRadius: layout.radius,
    boxShadow: '0 3px 10px rgba(0, 0, 0, 0.3)',
  },
});
