export * from './approval.ts';
export * from './attendance.ts';
export * from './contract.ts';
export * from './contracts/dashboard.ts';
export * from './contracts/day-records.ts';
export * from './contracts/holidays.ts';
export * from './contracts/justifications.ts';
export * from './holidays.ts';
