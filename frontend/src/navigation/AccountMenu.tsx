import { layout, useTheme } from '@batente/ui';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Divider, Menu, Text } from 'react-native-paper';
import { IconButton } from '../components/IconButton';
import { useSignOut } from '../hooks/account';
import { useAccount, useAppRuntime } from '../runtime/contexts';

export function AccountMenu(): ReactNode {
  const { t } = useTranslation();
  const { colors, dark } = useTheme();
  const { person, company } = useAccount();
  const { preferences } = useAppRuntime();
  const signOut = useSignOut();
  const [open, setOpen] = useState(false);
  const closeAnd = (action: () => unknown) => (): void => {
    setOpen(false);
    action();
  };

  const anchor = (
    <IconButton
      icon="account-circle-outline"
      label={t('accountMenu')}
      color={colors.onFrame}
      onPress={() => setOpen(true)}
    />
  );

  // Paper's menu takes the focus when it is mounted closed.
  if (!open) return anchor;
  return (
    <Menu
      visible
      onDismiss={() => setOpen(false)}
      overlayAccessibilityLabel={t('close')}
      anchorPosition="bottom"
      contentStyle={{ width: 260, borderRadius: layout.radius }}
      anchor={anchor}
    >
      <View style={{ paddingHorizontal: layout.gap, paddingVertical: 8 }}>
        <Text variant="titleSmall">{person.displayName}</Text>
        <Text variant="bodySmall">{person.email}</Text>
        <Text variant="bodySmall">{company.legalName}</Text>
      </View>
      <Divider />
      <Menu.Item
        leadingIcon={dark ? 'weather-sunny' : 'weather-night'}
        title={t(dark ? 'lightMode' : 'darkMode')}
        onPress={closeAnd(() => preferences.setState({ appearance: dark ? 'light' : 'dark' }))}
      />
      <Menu.Item leadingIcon="logout" title={t('signOut')} onPress={closeAnd(signOut)} />
    </Menu>
  );
}
