import { establishmentName } from '@batente/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEstablishments } from '../../hooks/organization';
import { Row } from '../layouts/Row';
import { ChoiceFilter } from './ChoiceFilter';

interface Props {
  value: string;
  onChange(establishmentId: string): void;
}

/** Chooses one establishment. A company with no branches is not shown it. */
export function EstablishmentFilter({ value, onChange }: Props): ReactNode {
  const { t } = useTranslation('punchHistory');
  const establishments = useEstablishments().data ?? [];
  if (establishments.length < 2) return null;
  return (
    <Row>
      <ChoiceFilter
        icon="domain"
        name={t('establishment')}
        options={establishments.map((each) => ({
          value: each.id,
          label: establishmentName(each, establishments),
        }))}
        value={value}
        onChange={(id) => id && onChange(id)}
      />
    </Row>
  );
}
