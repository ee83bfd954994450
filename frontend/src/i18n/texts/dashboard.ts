import { defineTexts } from '../define-texts';

export const dashboard = defineTexts(
  { title: 'Dashboard', todaysPunches: 'Today’s punches', noPunches: 'Nobody has clocked in today' },
  { title: 'Painel', todaysPunches: 'Marcações de hoje', noPunches: 'Ninguém bateu ponto hoje' },
);
