import type { AttendanceFigure } from '@batente/domain';
import { Icon, type IconName, type Tone, useIsDesktop, useTheme } from '@batente/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';
import { Card } from '../../components/layouts/Card';
import { Row } from '../../components/layouts/Row';
import { Quiet } from '../../components/Quiet';
import { useLanguage } from '../../i18n/formats';

type FigureName = AttendanceFigure | 'flagged';

const LOOKS: Record<FigureName, { tone: Tone; icon: IconName }> = {
  present: { tone: 'success', icon: 'account-check-outline' },
  atWork: { tone: 'success', icon: 'account-check-outline' },
  onBreak: { tone: 'info', icon: 'coffee-outline' },
  onLeave: { tone: 'info', icon: 'beach' },
  late: { tone: 'warning', icon: 'clock-alert-outline' },
  notYetIn: { tone: 'warning', icon: 'account-clock-outline' },
  notYetDue: { tone: 'neutral', icon: 'timer-sand' },
  left: { tone: 'neutral', icon: 'logout' },
  missed: { tone: 'error', icon: 'account-remove-outline' },
  absent: { tone: 'error', icon: 'close-circle-outline' },
  incomplete: { tone: 'warning', icon: 'alert-outline' },
  flagged: { tone: 'info', icon: 'flag-outline' },
};

export function Figures({ children }: { children: ReactNode }): ReactNode {
  return <Row style={styles.figures}>{children}</Row>;
}

export function Figure({
  name,
  value,
  wide,
  onPress,
}: {
  name: FigureName;
  value: number;
  /** Two to a row on a phone, and four on a desktop. */
  wide?: boolean;
  onPress(): void;
}): ReactNode {
  const { t } = useTranslation('dashboard');
  const language = useLanguage();
  const isDesktop = useIsDesktop();
  const { tone, icon } = LOOKS[name];
  const color = useTheme().tones[value > 0 ? tone : 'neutral'].ink;
  return (
    <Card onPress={onPress} style={[styles.figure, wide && { flexBasis: isDesktop ? '22%' : '40%' }]}>
      <Row style={styles.top}>
        <Text variant="headlineSmall" style={{ color }}>
          {value.toLocaleString(language)}
        </Text>
        <Icon name={icon} color={color} />
      </Row>
      <Quiet>{t(`figures.${name}`, { count: value })}</Quiet>
    </Card>
  );
}

const styles = StyleSheet.create({
  figures: { alignItems: 'stretch' },
  figure: { flexGrow: 1, flexBasis: 88, gap: 2, padding: 12 },
  top: { justifyContent: 'space-between', gap: 0 },
});
