import { errorText } from '@batente/domain';
import { Button, Icon, layout, useTheme } from '@batente/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { useStore } from 'zustand';
import { useLanguage } from '../i18n/formats';
import { useAppRuntime, usePersonRuntime } from '../runtime/contexts';

export function ConnectionBanner(): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { session } = useAppRuntime();
  const { online, lockedOut } = useStore(usePersonRuntime().connection);
  const refusal = online ? lockedOut : null;
  const { ink, fill } = useTheme().tones[refusal ? 'error' : 'warning'];

  if (online && !refusal) return null;
  return (
    <View role="status" style={[styles.banner, { backgroundColor: fill }]}>
      <Icon name={refusal ? 'lock-outline' : 'cloud-off-outline'} size={18} color={ink} />
      <Text variant="labelMedium" style={{ color: ink, flexShrink: 1 }}>
        {refusal ? errorText(refusal, language) : t('offline')}
      </Text>
      {refusal === 'session_expired' && (
        <Button kind="text" tone="error" onPress={session.getState().signOut}>
          {t('signInAgain')}
        </Button>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: layout.gap,
    paddingVertical: 6,
  },
});
