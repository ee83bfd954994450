import { Logo, useTheme } from '@batente/ui';
import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, useWindowDimensions, View, type ViewStyle } from 'react-native';
import { Text } from 'react-native-paper';
import { SafeAreaView } from 'react-native-safe-area-context';

const TABLET_FROM = 600;

export function useShape(): { width: number; height: number; landscape: boolean; large: boolean } {
  const { width, height } = useWindowDimensions();
  return { width, height, landscape: width > height, large: Math.min(width, height) >= TABLET_FROM };
}

/** A paired device's screen, under the name of its site. */
export function Frame({
  title,
  style,
  children,
}: {
  title: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}): ReactNode {
  const { colors } = useTheme();
  const { large } = useShape();
  return (
    <View style={{ flex: 1, backgroundColor: colors.background }}>
      <SafeAreaView
        role="banner"
        edges={['top', 'left', 'right']}
        style={[styles.header, { backgroundColor: colors.frame }]}
      >
        <View>
          <Logo size={large ? 44 : 28} color={colors.onFrame} />
        </View>
        <Text
          role="heading"
          aria-level={1}
          variant={large ? 'displaySmall' : 'titleLarge'}
          numberOfLines={2}
          style={{ color: colors.onFrame, flexShrink: 1 }}
        >
          {title}
        </Text>
      </SafeAreaView>
      <SafeAreaView role="main" edges={['bottom', 'left', 'right']} style={[{ flex: 1 }, style]}>
        {children}
      </SafeAreaView>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 12, padding: 14 },
});
