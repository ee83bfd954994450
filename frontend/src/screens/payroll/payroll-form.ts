import {
  dominioCodeFaults,
  type PayrollSettings,
  payrollSettings,
  type PayrollSummary,
} from '@batente/domain';

/** The settings with a code to fill in for each of the period's events and establishments, in their order, first. */
export function withCodesFor(
  settings: PayrollSettings,
  { events, establishments }: PayrollSummary,
): PayrollSettings {
  const eventCodes = new Map(events.map(({ event }) => [event, '']));
  const companyCodes = new Map(establishments.map(({ id }) => [id, '']));
  for (const { event, code } of settings.eventCodes) eventCodes.set(event, code);
  for (const { establishmentId, code } of settings.companyCodes) companyCodes.set(establishmentId, code);
  return {
    ...settings,
    eventCodes: [...eventCodes].map(([event, code]) => ({ event, code })),
    companyCodes: [...companyCodes].map(([establishmentId, code]) => ({ establishmentId, code })),
  };
}

/** Shows beside each code what would make the server refuse the period's Domínio file. */
export function payrollFormSchema({ events, establishments }: PayrollSummary): typeof payrollSettings {
  return payrollSettings.superRefine((settings, context) => {
    if (settings.format !== 'dominio') return;
    const faults = dominioCodeFaults(
      settings,
      events,
      establishments.map(({ id }) => id),
    );
    function report(list: string, index: number, subject: string): void {
      const message = faults.get(subject);
      if (message) context.addIssue({ code: 'custom', message, path: [list, index, 'code'] });
    }
    settings.eventCodes.forEach(({ event }, index) => report('eventCodes', index, event));
    settings.companyCodes.forEach(({ establishmentId }, index) =>
      report('companyCodes', index, establishmentId),
    );
  });
}
