export * from './contract.ts';
export * from './names.ts';
export * from './rules.ts';
