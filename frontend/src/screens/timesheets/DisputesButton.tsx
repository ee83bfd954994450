import { Button } from '@batente/ui';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/layouts/Card';
import { Dialog } from '../../components/modals/Dialog';
import { Quiet } from '../../components/Quiet';
import { useDisputes } from '../../hooks/timesheets';
import { useScreenNavigation } from '../../navigation/screen';

/** Keeps what people disputed at hand while HR corrects the reopened period. */
export function DisputesButton({ from, to }: Record<'from' | 'to', string>): ReactNode {
  const { t } = useTranslation('timesheets');
  const navigation = useScreenNavigation();
  const disputes = useDisputes(from, to).data?.items ?? [];
  const [open, setOpen] = useState(false);
  if (disputes.length === 0) return null;
  const title = t('disputes', { count: disputes.length });

  function openDays(personId: string): void {
    setOpen(false);
    navigation.navigate('Timeline', { personId, from, to });
  }
  return (
    <>
      <Button kind="outlined" tone="error" icon="comment-alert-outline" onPress={() => setOpen(true)}>
        {title}
      </Button>
      {open && (
        <Dialog title={title} onClose={() => setOpen(false)}>
          {disputes.map(({ personId, personName, comment }) => (
            <Card key={personId} title={personName} stripe="error" onPress={() => openDays(personId)}>
              <Quiet>{comment}</Quiet>
            </Card>
          ))}
        </Dialog>
      )}
    </>
  );
}
