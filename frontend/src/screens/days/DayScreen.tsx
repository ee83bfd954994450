import { ApiError, endedIncomplete } from '@batente/domain';
import { Notice } from '@batente/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/layouts/Card';
import { Page, PageOpening } from '../../components/layouts/Page';
import { QueryView } from '../../components/layouts/QueryView';
import { Row } from '../../components/layouts/Row';
import { SectionHeading } from '../../components/layouts/SectionHeading';
import { DetailRow } from '../../components/lists/DetailRow';
import { Quiet } from '../../components/Quiet';
import { type TimelineDay, useDays } from '../../hooks/days';
import { useFormats } from '../../i18n/formats';
import type { ScreenProps } from '../../navigation/screen';
import { OwnPunchCard } from '../clock/OwnPunchCard';
import { JustificationCard } from '../justifications/JustificationCard';
import { Justify } from '../justifications/Justify';
import { DayChips } from './DayChips';
import { MarkCard } from './MarkCard';

function DayFigures({ day }: { day: TimelineDay }): ReactNode {
  const { t } = useTranslation('timeline');
  const { duration } = useFormats();
  const { shift, workedMin, deductedBreakMin, lateMin } = day;
  return (
    <Card>
      {day.status && (
        <Row>
          <DayChips day={day} holiday={day.holiday} />
        </Row>
      )}
      {shift && <DetailRow label={t('day.shift')} value={`${shift.start}–${shift.end}`} />}
      <DetailRow label={t('totals.worked')} value={duration(workedMin)} />
      {deductedBreakMin > 0 && (
        <DetailRow label={t('day.deductedBreak')} value={duration(deductedBreakMin)} />
      )}
      {day.excused && lateMin > 0 && <DetailRow label={t('day.excusedLateness')} value={duration(lateMin)} />}
    </Card>
  );
}

function DayDetail({ day }: { day: TimelineDay }): ReactNode {
  const { t } = useTranslation(['timeline', 'justifications']);
  const { marks, unlisted, justifications } = day;
  return (
    <>
      <PageOpening heading={useFormats().longDate(day.date)} intro={day.personName} />
      <DayFigures day={day} />
      <View style={styles.section}>
        <SectionHeading>{t('day.punches')}</SectionHeading>
        {marks.map((mark, index) => (
          <MarkCard key={index} mark={mark} />
        ))}
        {unlisted.map((punch) => (
          <OwnPunchCard key={punch.id} punch={punch} zone={day.timezone} />
        ))}
        {marks.length + unlisted.length === 0 && <Quiet>{t('day.noPunches')}</Quiet>}
        {endedIncomplete(day) && <Notice tone="warning">{t('day.incomplete')}</Notice>}
      </View>
      {justifications.length > 0 && (
        <View style={styles.section}>
          <SectionHeading>{t('justifications:title')}</SectionHeading>
          {justifications.map((justification) => (
            <JustificationCard key={justification.id} justification={justification} />
          ))}
        </View>
      )}
      <Justify day={day} />
    </>
  );
}

export function DayScreen({ route }: ScreenProps<'Day'>): ReactNode {
  const { personId, date } = route.params;
  const days = useDays(personId, { from: date, to: date });
  const error = days.data?.length === 0 ? new ApiError('not_found') : days.error;
  return (
    <Page>
      <QueryView query={{ ...days, data: days.data?.[0], error }}>
        {(day) => <DayDetail key={personId + date} day={day} />}
      </QueryView>
    </Page>
  );
}

const styles = StyleSheet.create({ section: { gap: 10 } });
