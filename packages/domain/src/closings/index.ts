export * from './bank-contract.ts';
export * from './contract.ts';
export * from './periods.ts';
