import { ApiError, endedIncomplete } from '@batente/domain';
import { Button, Notice } from '@batente/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Page, PageOpening } from '../../components/layouts/Page';
import { QueryView } from '../../components/layouts/QueryView';
import { Row } from '../../components/layouts/Row';
import { SectionHeading } from '../../components/layouts/SectionHeading';
import { Quiet } from '../../components/Quiet';
import { useReach } from '../../hooks/account';
import { type TimelineDay, useDays } from '../../hooks/days';
import { useFormats } from '../../i18n/formats';
import { type ScreenProps, useScreenNavigation } from '../../navigation/screen';
import { useAccount } from '../../runtime/contexts';
import { OwnPunchCard } from '../clock/OwnPunchCard';
import { JustificationCard } from '../justifications/JustificationCard';
import { Justify } from '../justifications/Justify';
import { RepeatSuggestion } from '../justifications/RepeatSuggestion';
import { DayChips } from './DayChips';
import { DayFigures } from './DayFigures';
import { MarkCard } from './MarkCard';

/** The other alerts are explained beside their figures. */
const WARNINGS = ['long_overtime', 'seventh_day', 'trainee_overtime', 'punch_during_leave'] as const;

function Punches({ day, mayJustify }: { day: TimelineDay; mayJustify: boolean }): ReactNode {
  const { t } = useTranslation('timeline');
  const { marks, unlisted, latePunches } = day;
  return (
    <View style={styles.section}>
      <SectionHeading>{t('day.punches')}</SectionHeading>
      {marks.map((mark, index) => (
        <MarkCard key={index} mark={mark} personId={day.personId} />
      ))}
      {unlisted.map((punch) => (
        <OwnPunchCard key={punch.id} punch={punch} zone={day.timezone} />
      ))}
      {marks.length + unlisted.length === 0 && <Quiet>{t('day.noPunches')}</Quiet>}
      {latePunches.length > 0 && (
        <Notice tone="warning">
          {t('day.latePunches', { times: latePunches.map(({ time }) => time).join(', ') })}
        </Notice>
      )}
      {day.likelyRepeatPunchId ? (
        <RepeatSuggestion day={day} mayJustify={mayJustify} />
      ) : (
        endedIncomplete(day) && <Notice tone="warning">{t('day.incomplete')}</Notice>
      )}
    </View>
  );
}

function DayDetail({ day }: { day: TimelineDay }): ReactNode {
  const { t } = useTranslation(['timeline', 'justifications', 'leaves']);
  const navigation = useScreenNavigation();
  const { personId, date, justifications } = day;
  const isOwn = useAccount().person.id === personId;
  const corrects = useReach('days.correct') !== undefined;
  const mayJustify = (isOwn || corrects) && !day.closed;
  return (
    <>
      <PageOpening heading={useFormats().dayHeading(date)} intro={day.personName} />
      <Row>
        <DayChips day={day} holiday={day.holiday} />
      </Row>
      {WARNINGS.filter((alert) => day.alerts.includes(alert)).map((alert) => (
        <Notice key={alert} tone="warning">
          {t(`warnings.${alert}`)}
        </Notice>
      ))}
      <Punches day={day} mayJustify={mayJustify} />
      <DayFigures day={day} />
      {justifications.length > 0 && (
        <View style={styles.section}>
          <SectionHeading>{t('justifications:title')}</SectionHeading>
          {justifications.map((justification) => (
            <JustificationCard key={justification.id} justification={justification} />
          ))}
        </View>
      )}
      {day.closed && (
        <Notice tone="neutral" icon="lock-outline">
          {t('day.closed')}
        </Notice>
      )}
      {mayJustify && <Justify day={day} />}
      {corrects && !day.closed && (
        <Button kind="text" icon="beach" onPress={() => navigation.navigate('NewLeave', { personId, date })}>
          {t('leaves:add')}
        </Button>
      )}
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
