import { ApiError, type ClosedTimesheet, formatDateRange, REPORT_WORDS, totalLines } from '@batente/domain';
import { ButtonRow, Notice } from '@batente/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from 'react-native-paper';
import { Card } from '../../components/layouts/Card';
import { EmptyState } from '../../components/layouts/EmptyState';
import { Page, PageOpening } from '../../components/layouts/Page';
import { QueryView } from '../../components/layouts/QueryView';
import { Quiet } from '../../components/Quiet';
import { useClosedTimesheet } from '../../hooks/timesheets';
import { useLanguage } from '../../i18n/formats';
import type { ScreenProps } from '../../navigation/screen';
import { useAccount } from '../../runtime/contexts';
import { AnswerSummary } from './AcknowledgementCard';
import { AnswerCard } from './AnswerCard';
import { PaperSignatureButton, RemindButton } from './follow-up-buttons';
import { ReportDays } from './ReportDays';
import { TimesheetPdfButton } from './TimesheetPdfButton';

function Timesheet({ timesheet }: { timesheet: ClosedTimesheet }): ReactNode {
  const { t } = useTranslation('timesheets');
  const language = useLanguage();
  const { closingId, personId, personName, from, to, state, changed, getsMail, report } = timesheet;
  const isOwn = useAccount().person.id === personId;
  const followsUp = !isOwn && state === 'pending';

  return (
    <>
      <Card>
        <PageOpening heading={personName} intro={formatDateRange(from, to)} />
        <AnswerSummary {...timesheet} />
        {isOwn && state === 'pending' && <Quiet>{t('answer.below')}</Quiet>}
        <ButtonRow>
          <TimesheetPdfButton personId={personId} from={from} to={to} />
          {followsUp && getsMail && <RemindButton closingId={closingId} personIds={[personId]} />}
          {followsUp && <PaperSignatureButton closingId={closingId} personIds={[personId]} />}
        </ButtonRow>
      </Card>
      {changed && state === 'pending' && <Notice tone="warning">{t('changed')}</Notice>}
      <Card title={t('totals')}>
        {totalLines(report.totals, language).map(({ label, value }) => (
          <View
            key={label}
            accessible
            style={{ flexDirection: 'row', justifyContent: 'space-between', gap: 16 }}
          >
            <Quiet>{label}</Quiet>
            <Text variant="titleSmall">{value}</Text>
          </View>
        ))}
      </Card>
      {report.timekeepingStartsOn && (
        <Notice tone="neutral">{REPORT_WORDS[language].start(report.timekeepingStartsOn)}</Notice>
      )}
      <ReportDays days={report.days} />
      {isOwn && <AnswerCard {...timesheet} />}
    </>
  );
}

export function TimesheetScreen({ navigation, route: { params } }: ScreenProps<'Timesheet'>): ReactNode {
  const { t } = useTranslation(['timesheets', 'closings']);
  const query = useClosedTimesheet(params.closingId, params.personId);
  const onward =
    useAccount().person.id === params.personId
      ? { label: t('mine.title'), onPress: () => navigation.navigate('MyTimesheets') }
      : { label: t('closings:title'), onPress: () => navigation.navigate('Closing') };
  // A mail's link, and the copy on the device, outlive a reopening.
  const isReopened = query.error instanceof ApiError && query.error.code === 'period_not_closed';
  return (
    <Page>
      {isReopened ? (
        <EmptyState
          icon="lock-open-variant-outline"
          title={t('reopened')}
          text={t('reopenedText')}
          action={onward}
        />
      ) : (
        <QueryView query={query}>{(timesheet) => <Timesheet timesheet={timesheet} />}</QueryView>
      )}
    </Page>
  );
}
