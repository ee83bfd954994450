import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useReach } from '../../hooks/account';
import { type Group, useGroups } from '../../hooks/groups';
import { Row } from '../layouts/Row';
import { ChoiceFilter } from './ChoiceFilter';

interface Props {
  value: Group['filter'];
  onChange(filter: Group['filter']): void;
}

/** Narrows a screen to one team or site. It stays away while there is nothing to narrow to. */
export function GroupFilter({ value: { teamId, siteId }, onChange }: Props): ReactNode {
  const { t } = useTranslation('rota');
  const [everyone, ...groups] = useGroups();
  const seesOnlyTeams = useReach('dashboard.read') === 'team';
  if (groups.length < (seesOnlyTeams ? 2 : 1) && !teamId && !siteId) return null;
  return (
    <Row>
      <ChoiceFilter
        icon="account-group-outline"
        name={t('group')}
        allLabel={everyone?.label}
        options={groups}
        value={teamId ?? siteId}
        onChange={(id) =>
          onChange({
            teamId: undefined,
            siteId: undefined,
            ...groups.find(({ value }) => value === id)?.filter,
          })
        }
      />
    </Row>
  );
}
