import { layout, useTheme } from '@batente/ui';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Divider, Menu, Text } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../components/IconButton';
import { HEADER_HEIGHT } from '../components/layouts/Page';
import { useSignOut } from '../hooks/account';
import { useAccount, useAppRuntime } from '../runtime/contexts';
import { FocusTrap } from './FocusTrap';

export function AccountMenu(): ReactNode {
  const { t } = useTranslation();
  const { colors, dark } = useTheme();
  const { width } = useWindowDimensions();
  const { top } = useSafeAreaInsets();
  const { person, company } = useAccount();
  const { preferences } = useAppRuntime();
  const signOut = useSignOut();
  const [open, setOpen] = useState(false);
  const closeAnd = (action: () => unknown) => (): void => {
    setOpen(false);
    action();
  };

  return (
    <>
      <IconButton
        icon="account-circle-outline"
        label={t('accountMenu')}
        color={colors.onFrame}
        onPress={() => setOpen(true)}
      />
      {/* Paper's menu takes the focus when it is mounted closed. */}
      {open && (
        <Menu
          visible
          onDismiss={() => setOpen(false)}
          overlayAccessibilityLabel={t('closeMenu')}
          contentStyle={[styles.menu, { borderColor: colors.outlineVariant }]}
          anchor={{ x: width - 8, y: top + HEADER_HEIGHT - 8 }}
        >
          <View style={styles.identity}>
            <Text variant="titleSmall">{person.displayName}</Text>
            <Text variant="bodySmall">{person.email}</Text>
            <Text variant="bodySmall">{company.legalName}</Text>
          </View>
          <Divider />
          <FocusTrap>
            <View role="menu" aria-label={t('accountMenu')}>
              <Menu.Item
                leadingIcon={dark ? 'weather-sunny' : 'weather-night'}
                title={t(dark ? 'lightMode' : 'darkMode')}
                onPress={closeAnd(() => preferences.setState({ appearance: dark ? 'light' : 'dark' }))}
              />
              <Menu.Item leadingIcon="logout" title={t('signOut')} onPress={closeAnd(signOut)} />
            </View>
          </FocusTrap>
        </Menu>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  menu: { width: 260, borderWidth: 1, borderRadius: layout.radius },
  identity: { paddingHorizontal: layout.gap, paddingVertical: 8 },
});
