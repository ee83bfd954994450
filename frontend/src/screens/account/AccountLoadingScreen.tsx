import { Button, layout, useTheme } from '@batente/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { QueryView } from '../../components/layouts/QueryView';
import { useSignOut } from '../../hooks/account';
import type { Loadable } from '../../hooks/api';

/** Shown only until a device has read the account once. */
export function AccountLoadingScreen({ query }: { query: Loadable<unknown> }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const signOut = useSignOut();
  return (
    <View
      role="main"
      style={{
        flex: 1,
        alignItems: 'center',
        justifyContent: 'center',
        padding: layout.gap,
        backgroundColor: colors.background,
      }}
    >
      <QueryView query={query}>{() => null}</QueryView>
      {query.error && (
        <Button kind="text" onPress={signOut}>
          {t('signOut')}
        </Button>
      )}
    </View>
  );
}
