import { useTheme } from '@batente/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { Row } from '../layouts/Row';
import { StatusChip } from '../StatusChip';

interface Props {
  title: string;
  inForce?: boolean;
  planned?: boolean;
  /** Icon buttons, at the right. */
  actions?: ReactNode;
  children?: ReactNode;
}

/** One dated change in a card that lists them. */
export function HistoryEntry({ title, inForce, planned, actions, children }: Props): ReactNode {
  const { t } = useTranslation('dated');
  const { colors } = useTheme();
  return (
    <View style={[styles.entry, { borderColor: colors.outlineVariant }]}>
      <View style={styles.heading}>
        <Row style={styles.title}>
          <Text variant="titleSmall">{title}</Text>
          {inForce && (
            <StatusChip tone="success" icon="check">
              {t('inForce')}
            </StatusChip>
          )}
          {planned && (
            <StatusChip tone="info" icon="calendar-arrow-right">
              {t('planned')}
            </StatusChip>
          )}
        </Row>
        {actions}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  entry: { gap: 6, paddingTop: 8, borderTopWidth: 1 },
  heading: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
});
