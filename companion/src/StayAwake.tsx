import { Button, Notice } from '@batente/ui';
import type { ReactNode } from 'react';
import { useTexts } from './texts';
import { useStayAwake } from './use-stay-awake';

/** Keeps the screen on while it is mounted, and shows nothing unless the device needs help with that. */
export function StayAwake(): ReactNode {
  const words = useTexts();
  const { wakeLock, askInTap } = useStayAwake();
  if (wakeLock === 'held') return null;
  if (wakeLock === 'refused') return <Notice tone="warning">{words.cannotStayAwake}</Notice>;
  return (
    <Button icon="gesture-tap" onPress={askInTap}>
      {words.tapToStayAwake}
    </Button>
  );
}
