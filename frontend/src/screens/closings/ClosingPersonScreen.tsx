import { formatDateRange, formatHours, LEAVE_NAMES } from '@batente/domain';
import { Button, ButtonRow, Icon, type IconName, type Tone } from '@batente/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/layouts/Card';
import { EmptyState } from '../../components/layouts/EmptyState';
import { Page } from '../../components/layouts/Page';
import { QueryView } from '../../components/layouts/QueryView';
import { SectionHeading } from '../../components/layouts/SectionHeading';
import { DetailRow } from '../../components/lists/DetailRow';
import { ItemHeading } from '../../components/lists/ItemHeading';
import { useClosingRows } from '../../hooks/closings';
import { useFormats, useLanguage } from '../../i18n/formats';
import type { ScreenProps } from '../../navigation/screen';
import { TimesheetPdfButton } from '../timesheets/TimesheetPdfButton';
import { OPEN_ITEM_ICONS, useOpenItem } from './open-items';
import { TotalRows } from './TotalRows';
import { WaiverCards } from './WaiverCards';

interface DateCardProps {
  title: string;
  date: string;
  icon: IconName;
  tone: Tone;
  onPress(): void;
}

function DateCard({ date, onPress, ...heading }: DateCardProps): ReactNode {
  return (
    <Card onPress={onPress} style={{ paddingVertical: 10 }}>
      <ItemHeading {...heading} subtitle={useFormats().longDate(date)}>
        <Icon name="chevron-right" />
      </ItemHeading>
    </Card>
  );
}

export function ClosingPersonScreen({ navigation, route }: ScreenProps<'ClosingPerson'>): ReactNode {
  const { t } = useTranslation(['closings', 'bank']);
  const language = useLanguage();
  const openItem = useOpenItem();
  const { personId, from, to } = route.params;
  const rows = useClosingRows({ personId, from, to });

  return (
    <Page heading={rows.data?.[0]?.personName} intro={formatDateRange(from, to)}>
      <QueryView query={rows}>
        {([row]) =>
          row ? (
            <>
              {row.openItems.length > 0 && <SectionHeading>{t('attention')}</SectionHeading>}
              {row.openItems.map((item, index) => (
                <DateCard
                  key={index}
                  title={t(`itemNames.${item.kind}`)}
                  date={item.date}
                  icon={OPEN_ITEM_ICONS[item.kind]}
                  tone="warning"
                  onPress={() => openItem(personId, item)}
                />
              ))}
              <Card title={t('person.totals')}>
                <TotalRows totals={row.totals} />
                {row.totals.leave.map(({ kind, dates, minutes }) => (
                  <DetailRow
                    key={kind}
                    label={LEAVE_NAMES[kind][language]}
                    value={[
                      dates.length > 0 && t('person.days', { count: dates.length }),
                      minutes > 0 && formatHours(minutes),
                    ]
                      .filter(Boolean)
                      .join(' + ')}
                  />
                ))}
              </Card>
              <ButtonRow>
                <TimesheetPdfButton personId={personId} from={from} to={to} />
                <Button
                  kind="outlined"
                  icon="timeline-clock-outline"
                  onPress={() => navigation.navigate('Timeline', { personId, from, to })}
                >
                  {t('person.timeline')}
                </Button>
                {row.totals.bank && (
                  <Button
                    kind="outlined"
                    icon="scale-balance"
                    onPress={() => navigation.navigate('Bank', { personId })}
                  >
                    {t('bank:title')}
                  </Button>
                )}
              </ButtonRow>
              <WaiverCards row={row} />
              {row.totals.absentDates.length > 0 && <SectionHeading>{t('figures.absences')}</SectionHeading>}
              {row.totals.absentDates.map((date) => (
                <DateCard
                  key={date}
                  title={t('person.absence')}
                  date={date}
                  icon="close-circle-outline"
                  tone="error"
                  onPress={() => navigation.navigate('Day', { personId, date })}
                />
              ))}
            </>
          ) : (
            <EmptyState icon="account-search-outline" title={t('person.notInPeriod')} />
          )
        }
      </QueryView>
    </Page>
  );
}
