import { useMemo } from 'react';
import { useLanguage } from '../i18n/formats';
import { describeError } from '../runtime/app-runtime';
import { useAppRuntime } from '../runtime/contexts';
import type { MessagesState } from '../stores/messages';

interface Messages extends Pick<MessagesState, 'showToast' | 'confirm'> {
  showError(error: unknown): void;
  describe(error: unknown): string;
}

export function useMessages(): Messages {
  const { messages } = useAppRuntime();
  const language = useLanguage();
  return useMemo(() => {
    const { showToast, confirm } = messages.getState();
    const describe = (error: unknown): string => describeError(error, language);
    return { showToast, confirm, describe, showError: (error) => showToast(describe(error), 'error') };
  }, [messages, language]);
}
