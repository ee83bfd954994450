import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useAppRuntime } from '../../runtime/contexts';
import { QuestionDialog } from './QuestionDialog';
import { Toast } from './Toast';

export function MessageHost(): ReactNode {
  const question = useStore(useAppRuntime().messages, (state) => state.question);
  return (
    <>
      <Toast />
      {question && <QuestionDialog question={question} onAnswer={question.answer} />}
    </>
  );
}
