import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, type IconName } from './Icon';
import { Logo } from './Logo';
import { layout, useIsDesktop, useTheme } from './theme';

interface Props {
  tagline: string;
  icon: IconName;
  title: string;
  children: ReactNode;
}

/** The frame of the screens that come before the app proper: a blue welcome and one card. */
export function WelcomeLayout({ tagline, icon, title, children }: Props): ReactNode {
  const { colors } = useTheme();
  const isDesktop = useIsDesktop();
  const insets = useSafeAreaInsets();
  const onFrame = { color: colors.onFrame, textAlign: 'center' } as const;
  return (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1, backgroundColor: colors.background }}>
      <ScrollView
        role="main"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.page, isDesktop && styles.sideBySide]}
      >
        <View
          style={[
            styles.welcome,
            isDesktop ? styles.panel : styles.band,
            { backgroundColor: colors.frame, paddingTop: insets.top + 40 },
          ]}
        >
          <Logo size={isDesktop ? 144 : 64} color={colors.onFrame} />
          <Text variant={isDesktop ? 'displayMedium' : 'headlineLarge'} style={onFrame}>
            Batente
          </Text>
          <Text variant="bodyLarge" style={[onFrame, isDesktop && styles.largeTagline]}>
            {tagline}
          </Text>
        </View>
        <View
          style={[
            styles.cardArea,
            isDesktop ? styles.beside : styles.overlapping,
            { paddingBottom: insets.bottom + layout.gap },
          ]}
        >
          <View style={[styles.card, { backgroundColor: colors.surface }]}>
            <View style={[styles.disc, { backgroundColor: colors.primaryContainer }]}>
              <Icon name={icon} size={36} color={colors.primary} />
            </View>
            <Text
              role="heading"
              variant="headlineSmall"
              style={{ color: colors.primary, textAlign: 'center' }}
            >
              {title}
            </Text>
            {children}
          </View>
        </View>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1 },
  sideBySide: { flexDirection: 'row' },
  welcome: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 32,
    borderBottomRightRadius: 40,
  },
  band: { paddingBottom: 72, borderBottomLeftRadius: 40 },
  panel: { flex: 1.2, paddingBottom: 40, borderTopRightRadius: 40 },
  largeTagline: { fontSize: 20, lineHeight: 28, maxWidth: 420 },
  cardArea: { alignItems: 'center', padding: layout.gap },
  overlapping: { marginTop: -64 },
  beside: { flex: 1, justifyContent: 'center' },
  card: {
    width: '100%',
    maxWidth: 400,
    gap: layout.gap,
    padding: 24,
    borderRadius: 24,
    boxShadow: '0 4px 16px rgba(8, 40, 64, 0.14)',
  },
  disc: { alignSelf: 'center', padding: layout.gap, borderRadius: 40 },
});
