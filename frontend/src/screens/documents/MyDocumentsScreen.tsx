import type { DocumentRequest } from '@batente/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListPage } from '../../components/lists/ListPage';
import { useDocuments } from '../../hooks/documents';
import type { ScreenProps } from '../../navigation/screen';
import { useAccount } from '../../runtime/contexts';
import { RequestCard } from './RequestCard';

const OWED = 0;

/** What the person must act on comes first. */
function rankOf({ state, required, expiring, archived }: DocumentRequest): number {
  if (archived) return 5;
  if (state === 'pending' || state === 'expired') return required ? OWED : 2;
  if (state === 'submitted') return 3;
  return expiring ? 1 : 4;
}

export function MyDocumentsScreen({ navigation }: ScreenProps<'MyDocuments'>): ReactNode {
  const { t } = useTranslation('documents');
  const documents = useDocuments({ personId: useAccount().person.id, limit: 500 });
  const data = documents.data && [...documents.data].sort((a, b) => rankOf(a) - rankOf(b));
  const count = data?.filter((request) => rankOf(request) === OWED).length;

  return (
    <ListPage
      intro={data?.length ? (count ? t('mine.owed', { count }) : t('mine.nothingOwed')) : undefined}
      list={{ ...documents, data }}
      keyOf={(request) => request.id}
      renderItem={(request) => (
        <RequestCard
          request={request}
          onPress={() => navigation.navigate('MyDocument', { id: request.id })}
        />
      )}
      empty={{ icon: 'file-check-outline', title: t('mine.empty.title'), text: t('mine.empty.text') }}
    />
  );
}
