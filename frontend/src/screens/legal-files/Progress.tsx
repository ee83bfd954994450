import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from 'react-native-paper';
import { Quiet } from '../../components/Quiet';

/** Without a fraction, the bar only shows that work is going on. */
export function Progress({ fraction, children }: { fraction?: number; children: string }): ReactNode {
  return (
    <View role="status" style={styles.progress}>
      <Quiet>{children}</Quiet>
      <View aria-hidden>
        <ProgressBar progress={fraction} indeterminate={fraction === undefined} style={styles.bar} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { gap: 8 },
  bar: { height: 6, borderRadius: 3 },
});
