import type { ReactNode } from 'react';
import { Text } from 'react-native-paper';
import type { Question } from '../../stores/messages';
import { Dialog } from './Dialog';

interface Props {
  question: Question;
  onAnswer(confirmed: boolean): void;
}

export function QuestionDialog({ question, onAnswer }: Props): ReactNode {
  return (
    <Dialog
      title={question.title}
      closeLabel={question.cancelLabel}
      onClose={() => onAnswer(false)}
      action={{
        label: question.confirmLabel,
        tone: question.destructive ? 'error' : undefined,
        onPress: () => onAnswer(true),
      }}
    >
      <Text variant="bodyLarge">{question.text}</Text>
    </Dialog>
  );
}
