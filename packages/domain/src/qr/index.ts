export * from './code.ts';
export * from './contract.ts';
export * from './pairing-code.ts';
