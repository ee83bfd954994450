import { ApiError } from '@batente/domain';
import { Spinner } from '@batente/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Loadable } from '../../hooks/api';
import { useMessages } from '../../hooks/messages';
import { EmptyState } from './EmptyState';

export function Loading(): ReactNode {
  const { t } = useTranslation();
  return <Spinner label={t('loading')} large style={{ paddingVertical: 56 }} />;
}

/** A read's loading and failed states. Data that is already there stays on screen when a refresh fails. */
export function QueryView<Data>({
  query,
  children,
}: {
  query: Loadable<Data>;
  children(data: Data): ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  const { describe } = useMessages();
  const { data, error, isFetching, refetch } = query;
  const code = error instanceof ApiError ? error.code : null;

  if (code === 'not_found') return <EmptyState icon="file-question-outline" title={describe(error)} />;
  if (data !== undefined) return children(data);
  if (!error) return <Loading />;
  return (
    <EmptyState
      icon={code === 'unreachable' ? 'cloud-off-outline' : 'alert-circle-outline'}
      title={t('loadFailed')}
      text={describe(error)}
      action={{ label: t('retry'), busy: isFetching, onPress: () => refetch() }}
    />
  );
}
