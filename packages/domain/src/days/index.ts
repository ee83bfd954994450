export * from './approval.ts';
export * from './compute-days.ts';
export * from './contract.ts';
export * from './holidays.ts';
export * from './next-event.ts';
export * from './pairing.ts';
export * from './work-calendar.ts';
