import type { ReactNode } from 'react';
import { Card } from '../../components/layouts/Card';
import { Page } from '../../components/layouts/Page';
import { ItemHeading } from '../../components/lists/ItemHeading';
import { useAccount } from '../../runtime/contexts';

export function MyProfileScreen(): ReactNode {
  const { person } = useAccount();
  return (
    <Page>
      <Card>
        <ItemHeading title={person.name} subtitle={person.email} />
      </Card>
    </Page>
  );
}
