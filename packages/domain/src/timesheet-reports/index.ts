export * from './contract.ts';
export * from './report.ts';
export * from './words.ts';
