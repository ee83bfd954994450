import type { Translated } from '../language.ts';
import type { LeaveKind } from '../timesheet/leave.ts';

export const LEAVE_NAMES: Record<LeaveKind, Translated> = {
  vacation: { en: 'Vacation', pt: 'Férias' },
  sick: { en: 'Sick leave', pt: 'Atestado médico' },
  medical_visit: { en: 'Medical visit', pt: 'Consulta ou exame' },
  work_accident: { en: 'Work accident', pt: 'Acidente de trabalho' },
  maternity: { en: 'Maternity leave', pt: 'Licença-maternidade' },
  paternity: { en: 'Paternity leave', pt: 'Licença-paternidade' },
  bereavement: { en: 'Bereavement', pt: 'Licença por luto' },
  marriage: { en: 'Marriage', pt: 'Licença-casamento' },
  blood_donation: { en: 'Blood donation', pt: 'Doação de sangue' },
  civic_duty: { en: 'Civic duty', pt: 'Convocação legal' },
  notice_period: { en: 'Notice period', pt: 'Aviso prévio' },
  other_paid: { en: 'Other paid leave', pt: 'Outra licença remunerada' },
  social_security: { en: 'Social security leave', pt: 'Afastamento pelo INSS' },
  unpaid: { en: 'Unpaid leave', pt: 'Licença não remunerada' },
  suspension: { en: 'Disciplinary suspension', pt: 'Suspensão disciplinar' },
  bank_day_off: { en: 'Day off from the hour bank', pt: 'Folga do banco de horas' },
};
