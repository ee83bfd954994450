export * from './alerts-contract.ts';
export * from './challenge.ts';
export * from './liveness.ts';
export * from './match.ts';
export * from './measures.ts';
export * from './packed-vector.ts';
