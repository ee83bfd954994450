import { type DocumentRequest, wallClock } from '@batente/domain';
import { useTranslation } from 'react-i18next';
import type { Column } from '../../components/tables/columns';
import { useAccount } from '../../runtime/contexts';
import { RequestChips } from './statuses';

export function useRequestColumns(): Column<DocumentRequest>[] {
  const { t } = useTranslation(['documents', 'checklists']);
  const { timezone } = useAccount().company;
  return [
    {
      key: 'person',
      title: t('checklists:grid.person'),
      width: 170,
      grow: 2,
      value: (row) => row.personName,
    },
    { key: 'docType', title: t('one'), width: 220, grow: 2, value: (row) => row.docType },
    {
      key: 'state',
      title: t('status'),
      width: 210,
      value: (row) => t(`statuses.${row.state}`),
      render: (row) => <RequestChips request={row} />,
    },
    {
      key: 'expiresOn',
      title: t('fields.expiresOn'),
      width: 100,
      value: ({ expiresOn }) => (expiresOn ? { date: expiresOn } : null),
    },
    {
      key: 'submittedAt',
      title: t('sentOn'),
      width: 100,
      optional: true,
      value: ({ submittedAt }) => (submittedAt ? { date: wallClock(timezone, submittedAt).date } : null),
    },
    {
      key: 'checklist',
      title: t('checklists:one'),
      width: 140,
      grow: 1,
      optional: true,
      value: (row) => row.checklistName,
    },
    {
      key: 'number',
      title: t('fields.number'),
      width: 130,
      optional: true,
      value: (row) => row.ocrFields?.number ?? null,
    },
  ];
}
