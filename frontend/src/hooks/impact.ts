import { type DatedCall, formatDate } from '@batente/domain';
import { hashKey } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from './api';
import { useMessages } from './messages';

/** Says how many ended days a change would alter, or gives null if none. It fails as saving the change would. */
function useDescribeImpact(): (call: DatedCall) => Promise<string | null> {
  const { t } = useTranslation('dated');
  const measure = useApiMutation('measureImpact', { refreshes: [], silent: true });
  return async (call) => {
    const { endedDays, people, firstDate } = await measure.mutateAsync({ body: call });
    if (!firstDate) return null;
    return t('impact.text', {
      count: endedDays,
      people: t('impact.people', { count: people }),
      date: formatDate(firstDate),
    });
  };
}

/** For a form on a page: asks before a change that alters ended days, and tells whether to save it. */
export function useConfirmImpact(): (call: DatedCall) => Promise<boolean> {
  const { t } = useTranslation(['dated', 'common']);
  const { confirm } = useMessages();
  const describeImpact = useDescribeImpact();
  return async (call) => {
    const text = await describeImpact(call);
    const labels = { confirmLabel: t('impact.confirm'), cancelLabel: t('common:discard.cancel') };
    return text === null || confirm({ title: t('impact.title'), text, ...labels });
  };
}

interface OneWarning<Input> {
  /** The last warning, which stays while the form is edited. */
  warning?: string;
  /** The warning, only if it was given for this very input. */
  warningFor(input: Input): string | undefined;
  maySave(input: Input): Promise<boolean>;
}

/** For a form in a dialog, over which iOS opens no other: the first press shows the warning, and a second one saves. */
export function useWarnOnce<Input>(findWarning: (input: Input) => Promise<string | null>): OneWarning<Input> {
  const [shown, setShown] = useState<{ key: string; text: string }>();
  const warningFor = (input: Input): string | undefined =>
    hashKey([input]) === shown?.key ? shown.text : undefined;
  return {
    warning: shown?.text,
    warningFor,
    async maySave(input) {
      if (warningFor(input)) return true;
      const text = await findWarning(input);
      setShown(text === null ? undefined : { key: hashKey([input]), text });
      return text === null;
    },
  };
}

export const useImpactWarning = (): OneWarning<DatedCall> => useWarnOnce(useDescribeImpact());

type UndoRoute = 'undoTermsChange' | 'cancelTermination' | 'deleteScheduleVersion' | 'deletePayRulesVersion';
type UndoCall = Extract<DatedCall, { route: UndoRoute }>;

/** Undoes a dated change, after a question that also says how many ended days that alters. */
export function useUndoChange<Route extends UndoRoute>(
  route: Route,
): (
  params: Extract<UndoCall, { route: Route }>['params'],
  words: { title: string; text: string; confirmLabel: string },
) => Promise<void> {
  const { t } = useTranslation();
  const { confirm, showToast, showError } = useMessages();
  const describeImpact = useDescribeImpact();
  const undo = useApiMutation<UndoRoute>(route, { silent: true });
  return async (params, words) => {
    try {
      const impact = await describeImpact({ route, params } as UndoCall);
      const text = impact ? `${words.text}\n\n${impact}` : words.text;
      if (!(await confirm({ ...words, text, destructive: true }))) return;
      await undo.mutateAsync({ params });
      showToast(t('saved'));
    } catch (error) {
      showError(error);
    }
  };
}
