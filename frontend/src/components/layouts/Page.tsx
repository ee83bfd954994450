import { layout, useTheme } from '@batente/ui';
import type { ReactNode, Ref } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Quiet } from '../Quiet';

export const HEADER_HEIGHT = 64;

export const { column } = StyleSheet.create({
  column: { width: '100%', maxWidth: layout.columnWidth, alignSelf: 'center', paddingHorizontal: layout.gap },
});

export interface OpeningProps {
  heading?: string;
  intro?: string;
}

export function PageOpening({ heading, intro }: OpeningProps): ReactNode {
  const { colors } = useTheme();
  if (!heading && !intro) return null;
  return (
    <View style={{ gap: 2 }}>
      {heading ? (
        <Text role="heading" aria-level={2} variant="headlineSmall" style={{ color: colors.primary }}>
          {heading}
        </Text>
      ) : null}
      {intro ? <Quiet>{intro}</Quiet> : null}
    </View>
  );
}

/** A screen's scrolling column, which stays clear of the keyboard and the home bar. */
export function Page({
  children,
  ref,
  ...opening
}: OpeningProps & { children: ReactNode; ref?: Ref<ScrollView> }): ReactNode {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={HEADER_HEIGHT + top} style={{ flex: 1 }}>
      <ScrollView
        ref={ref}
        role="main"
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          column,
          { flexGrow: 1, gap: layout.gap, paddingTop: layout.gap, paddingBottom: bottom + layout.gap },
        ]}
      >
        <PageOpening {...opening} />
        {children}
      </ScrollView>
    </KeyboardAvoidingView>
  );
}
