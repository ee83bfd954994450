import { Button, layout, useTheme } from '@batente/ui';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { Toast } from './Toast';

export interface DialogProps {
  title: string;
  onClose(): void;
  closeLabel?: string;
  action?: { label: string; onPress(): void; busy?: boolean; tone?: 'success' | 'error' };
  children: ReactNode;
}

const DOUBLE_TAP_MS = 300;

/** Takes the second half of a double tap on the button that opened the dialog, which would else close or confirm it. */
function DoubleTapCover(): ReactNode {
  const [covering, setCovering] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setCovering(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);
  return covering && <View collapsable={false} style={[StyleSheet.absoluteFill, styles.cover]} />;
}

/** Shown for as long as it is mounted. React Native's own modal traps the focus and answers Escape and Back. */
export function Dialog({ title, onClose, closeLabel, action, children }: DialogProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Modal transparent statusBarTranslucent aria-label={title} onRequestClose={onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.backdrop, { backgroundColor: colors.backdrop }]}
      >
        <View style={[styles.dialog, { backgroundColor: colors.surface }]}>
          <Text role="heading" aria-level={2} variant="titleLarge" style={styles.padded}>
            {title}
          </Text>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.padded, styles.body]}
          >
            {children}
          </ScrollView>
          <View style={[styles.padded, styles.actions]}>
            <Button kind="outlined" onPress={onClose} style={styles.action}>
              {closeLabel ?? t(action ? 'cancel' : 'close')}
            </Button>
            {action && (
              <Button tone={action.tone} busy={action.busy} onPress={action.onPress} style={styles.action}>
                {action.label}
              </Button>
            )}
          </View>
        </View>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        <DoubleTapCover />
      </KeyboardAvoidingView>
      <Toast />
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  dialog: {
    zIndex: 1,
    width: '92%',
    maxWidth: 500,
    maxHeight: '86%',
    gap: 12,
    paddingVertical: 20,
    borderRadius: layout.radius,
  },
  cover: { zIndex: 2, userSelect: 'none' },
  padded: { paddingHorizontal: 20 },
  body: { gap: 12, paddingVertical: 4 },
  actions: { flexDirection: 'row', gap: 12 },
  action: { flexGrow: 1, flexShrink: 1 },
});
