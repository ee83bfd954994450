export * from './challenge.ts';
export * from './liveness.ts';
export * from './match.ts';
export * from './measures.ts';
