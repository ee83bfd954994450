import type { Tone } from '@batente/ui';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from 'react-native-paper';
import { Card } from '../layouts/Card';
import { Quiet } from '../Quiet';
import { ShortList } from './ShortList';

export interface Finding {
  title: string;
  text: string;
}

function FindingText({ title, text }: Finding): ReactNode {
  return (
    <View>
      <Text variant="labelLarge">{title}</Text>
      {text !== title && <Quiet>{text}</Quiet>}
    </View>
  );
}

interface Props<Item> {
  title: string;
  hint?: string;
  stripe?: Tone;
  total: number;
  items: Item[];
  describe(item: Item): Finding;
}

/** What an import found of one kind, such as its bad lines. With none, it shows nothing. */
export function FindingsCard<Item>({ title, hint, stripe, total, items, describe }: Props<Item>): ReactNode {
  if (total === 0) return null;
  return (
    <Card title={title} stripe={stripe}>
      {hint ? <Quiet>{hint}</Quiet> : null}
      <ShortList items={items} total={total} gap={12}>
        {(item) => <FindingText {...describe(item)} />}
      </ShortList>
    </Card>
  );
}
