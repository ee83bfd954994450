import { establishmentErrors, establishmentRoutes } from './establishments.ts';
import { payRulesErrors, payRulesRoutes } from './pay-rules.ts';
import { teamErrors, teamRoutes } from './teams.ts';

export * from './establishments.ts';
export * from './pay-rules.ts';
export * from './teams.ts';

export const organizationRoutes = { ...establishmentRoutes, ...teamRoutes, ...payRulesRoutes };
export const organizationErrors = { ...establishmentErrors, ...teamErrors, ...payRulesErrors };
