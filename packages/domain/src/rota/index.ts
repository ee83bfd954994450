export * from './contract.ts';
export * from './grid.ts';
export * from './limits.ts';
