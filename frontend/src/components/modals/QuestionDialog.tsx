import type { ReactNode } from 'react';
import { Text } from 'react-native-paper';
import { useStore } from 'zustand';
import { useAppRuntime } from '../../runtime/contexts';
import { DialogFrame } from './DialogFrame';
import { createTopmostHook } from './layers';

// iOS shows a second modal only from inside the first, so each dialog mounts this too and the topmost one asks.
const useIsTopmost = createTopmostHook();

/** Shows the question that `confirm` is asking, if any. */
export function QuestionDialog(): ReactNode {
  const question = useStore(useAppRuntime().messages, (state) => state.question);
  const isTopmost = useIsTopmost();
  if (!question || !isTopmost) return null;
  return (
    <DialogFrame
      title={question.title}
      closeLabel={question.cancelLabel}
      onClose={() => question.answer(false)}
      action={{
        label: question.confirmLabel,
        tone: question.destructive ? 'error' : undefined,
        onPress: () => question.answer(true),
      }}
    >
      <Text variant="bodyLarge">{question.text}</Text>
    </DialogFrame>
  );
}
