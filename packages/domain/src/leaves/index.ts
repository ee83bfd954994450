export * from './contract.ts';
export * from './for-supervisor.ts';
export * from './names.ts';
export * from './rules.ts';
