import type { ReactNode } from 'react';
import { Text } from 'react-native-paper';
import { useStore } from 'zustand';
import { useAppRuntime } from '../../runtime/contexts';
import { Dialog } from './Dialog';
import { Toast } from './Toast';

export function MessageHost(): ReactNode {
  const question = useStore(useAppRuntime().messages, (state) => state.question);
  return (
    <>
      <Toast />
      {question && (
        <Dialog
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
        </Dialog>
      )}
    </>
  );
}
