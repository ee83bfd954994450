import { canClockIn, type Person } from '@batente/domain';
import { Button } from '@batente/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/layouts/Card';
import { Row } from '../../components/layouts/Row';
import { useScreenNavigation } from '../../navigation/screen';

const ATTENDANCE_RECORDS = [
  { screen: 'Timeline', icon: 'calendar-month-outline', title: 'timeline:title' },
  { screen: 'PunchHistory', icon: 'history', title: 'punchHistory:title' },
  { screen: 'Leaves', icon: 'beach', title: 'leaves:title' },
] as const;

const PERSONAL_RECORDS = [
  { screen: 'Documents', icon: 'folder-account-outline', title: 'documents:title' },
  { screen: 'PersonProfile', icon: 'card-account-details-outline', title: 'candidates:profile' },
  { screen: 'AuditLog', icon: 'clipboard-text-clock-outline', title: 'audit:title' },
] as const;

export function RecordsCard({ person }: { person: Person }): ReactNode {
  const { t } = useTranslation([
    'employees',
    'timeline',
    'punchHistory',
    'documents',
    'candidates',
    'leaves',
    'audit',
  ]);
  const navigation = useScreenNavigation();
  return (
    <Card title={t('records')}>
      <Row>
        {[...(canClockIn(person) ? ATTENDANCE_RECORDS : []), ...PERSONAL_RECORDS].map(
          ({ screen, icon, title }) => (
            <Button
              key={screen}
              kind="outlined"
              icon={icon}
              onPress={() => navigation.push(screen, { personId: person.id })}
              style={{ flexGrow: 1, flexBasis: 240 }}
            >
              {t(title)}
            </Button>
          ),
        )}
      </Row>
    </Card>
  );
}
