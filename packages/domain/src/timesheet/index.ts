export * from './contract.ts';
export * from './corrections.ts';
export * from './cycle.ts';
export * from './day.ts';
export * from './leave.ts';
export * from './pay-rules.ts';
export * from './plan.ts';
export * from './spans.ts';
