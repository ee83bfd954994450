import {
  formatDate,
  formatPhone,
  hiringRefusal,
  type Profile,
  profileName,
  wallClock,
} from '@batente/domain';
import { Button } from '@batente/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/layouts/Card';
import { PageOpening } from '../../components/layouts/Page';
import { Row } from '../../components/layouts/Row';
import { Fact } from '../../components/lists/Fact';
import { useDownload } from '../../hooks/download';
import { useLanguage } from '../../i18n/formats';
import { useScreenNavigation } from '../../navigation/screen';
import { useAccount } from '../../runtime/contexts';
import { ProfileStatus } from './CandidateCard';

export function ProfileHeader({ profile }: { profile: Profile }): ReactNode {
  const { t } = useTranslation(['candidates', 'common', 'documents']);
  const language = useLanguage();
  const navigation = useScreenNavigation();
  const { company } = useAccount();
  const pdf = useDownload('getProfilePdf');
  const { personId, role, state, position, email, phone, appliedAt, completedAt } = profile;
  const name = profileName(profile);
  const date = formatDate(wallClock(company.timezone, completedAt ?? appliedAt).date);

  return (
    <Card>
      <PageOpening heading={name} intro={position ?? t(`common:roles.${role}`)} />
      <ProfileStatus candidate={profile} />
      {email && email !== name && <Fact icon="email-outline">{email}</Fact>}
      {phone && <Fact icon="phone-outline">{formatPhone(phone)}</Fact>}
      {(completedAt ?? state) && (
        <Fact icon="calendar-outline">{t(completedAt ? 'submittedOn' : 'invitedOn', { date })}</Fact>
      )}
      <Row style={{ marginTop: 4 }}>
        {!hiringRefusal(profile) && (
          <Button
            icon="briefcase-check-outline"
            style={{ flexGrow: 1, minWidth: 220 }}
            onPress={() => navigation.navigate('HireCandidate', { personId })}
          >
            {t('hire.title')}
          </Button>
        )}
        <Button
          kind="outlined"
          icon="download-outline"
          style={{ flexGrow: 1 }}
          label={t('downloadPdf')}
          busy={pdf.isPending}
          onPress={() => pdf.mutate({ params: { personId }, query: { language } })}
        >
          PDF
        </Button>
        <Button
          kind="outlined"
          icon="folder-outline"
          style={{ flexGrow: 1 }}
          onPress={() => navigation.push('Documents', { personId })}
        >
          {t('documents:title')}
        </Button>
      </Row>
    </Card>
  );
}
