export * from './liveness.ts';
export * from './match.ts';
