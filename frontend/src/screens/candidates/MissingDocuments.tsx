import { admissionGaps } from '@batente/domain';
import { Notice } from '@batente/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useChecklists } from '../../hooks/checklists';
import { useDocuments } from '../../hooks/documents';
import { useScreenNavigation } from '../../navigation/screen';

interface Props {
  personId: string;
  /** The opening's. */
  checklistId: string | null | undefined;
}

/** What a person still lacks as they are hired. It does not stand in the way of hiring them. */
export function MissingDocuments({ personId, checklistId }: Props): ReactNode {
  const { t } = useTranslation(['hiring', 'common']);
  const navigation = useScreenNavigation();
  const requestsQuery = useDocuments({ personId, limit: 500 });
  const checklistsQuery = useChecklists();
  const requests = requestsQuery.data;
  const checklists = checklistsQuery.data?.filter(({ id, forNewHires }) => forNewHires || id === checklistId);
  if (!requests || !checklists) {
    const failed = [requestsQuery, checklistsQuery].filter(({ error }) => error);
    const retry = { label: t('common:retry'), onPress: () => failed.forEach((query) => query.refetch()) };
    return (
      failed.length > 0 && (
        <Notice tone="warning" action={retry}>
          {t('missing.unknown')}
        </Notice>
      )
    );
  }

  const gaps = admissionGaps(requests, checklists);
  const groups = (['owed', 'underReview', 'notAsked'] as const).filter((group) => gaps[group].length > 0);
  if (groups.length === 0)
    return requests.some(({ archived }) => !archived) && <Notice tone="success">{t('missing.none')}</Notice>;
  return (
    <Notice
      tone="warning"
      title={t('missing.title', { count: Object.values(gaps).flat().length })}
      action={
        requests.length > 0
          ? {
              kind: 'outlined',
              label: t('missing.open'),
              onPress: () => navigation.push('Documents', { personId }),
            }
          : undefined
      }
    >
      {[
        ...groups.map((group) => t(`missing.${group}`, { names: gaps[group].join(', ') })),
        t('missing.mayHire'),
      ].join('\n')}
    </Notice>
  );
}
