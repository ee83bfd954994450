import { Button } from '@batente/ui';
import { Fragment, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Quiet } from '../Quiet';

const SHOWN_AT_FIRST = 5;
const SHOWN_PER_PRESS = 100;

interface Props<Item> {
  items: Item[];
  /** How many there are in all, which may be more than the server listed. */
  total: number;
  gap?: number;
  children(item: Item): ReactNode;
}

/** The first few of a list inside a page, and more on request. */
export function ShortList<Item>({ items, total, gap = 8, children }: Props<Item>): ReactNode {
  const { t } = useTranslation('legalFiles');
  const [shown, setShown] = useState(SHOWN_AT_FIRST);
  return (
    <View style={{ gap }}>
      {items.slice(0, shown).map((item, index) => (
        <Fragment key={index}>{children(item)}</Fragment>
      ))}
      {items.length > shown ? (
        <Button kind="text" icon="chevron-down" onPress={() => setShown(shown + SHOWN_PER_PRESS)}>
          {t('showMore')}
        </Button>
      ) : (
        total > items.length && <Quiet>{t('notListed', { more: total - items.length })}</Quiet>
      )}
    </View>
  );
}
