export * from './contract.ts';
export * from './identify.ts';
