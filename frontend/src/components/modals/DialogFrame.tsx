import { Button, layout, Notice, useTheme } from '@batente/ui';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { Backdrop } from './Backdrop';
import { Toast } from './Toast';

export interface DialogProps {
  title: string;
  onClose(): void;
  closeLabel?: string;
  action?: { label: string; onPress(): void; busy?: boolean; tone?: 'success' | 'error' };
  /** A warning or an error stands above the content, which scrolls back to show it. */
  warning?: string | null;
  error?: string | null;
  /** The moment to focus a field. With `autoFocus`, a browser's focus would not return when the dialog closes. */
  onShow?(): void;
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

/** React Native's own modal traps the focus and answers Escape and Back. */
export function DialogFrame({
  title,
  onClose,
  closeLabel,
  action,
  warning,
  error,
  onShow,
  children,
}: DialogProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const body = useRef<ScrollView>(null);
  useEffect(() => {
    if (warning || error) body.current?.scrollTo({ y: 0, animated: false });
  }, [warning, error]);

  return (
    <Modal transparent statusBarTranslucent aria-label={title} onRequestClose={onClose} onShow={onShow}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.backdrop, { backgroundColor: colors.backdrop }]}
      >
        <View
          style={[styles.dialog, { backgroundColor: colors.surface, borderColor: colors.outlineVariant }]}
        >
          <Text role="heading" aria-level={2} variant="titleLarge" style={styles.padded}>
            {title}
          </Text>
          <ScrollView
            ref={body}
            role="document"
            // The focus starts here: the arrow keys scroll, and no field raises a phone's keyboard unasked.
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.padded, styles.body]}
          >
            {error ? <Notice tone="error">{error}</Notice> : null}
            {warning ? <Notice tone="warning">{warning}</Notice> : null}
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
        <Backdrop onPress={onClose} />
        <DoubleTapCover />
      </KeyboardAvoidingView>
      <Toast overHeader />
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
    borderWidth: 1,
    borderRadius: layout.radius,
  },
  cover: { zIndex: 2, userSelect: 'none' },
  padded: { paddingHorizontal: 20 },
  body: { gap: 12, paddingVertical: 4 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 12, rowGap: 8 },
  action: { flexGrow: 1, flexShrink: 1 },
});
