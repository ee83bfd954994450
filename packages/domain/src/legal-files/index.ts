export * from './contract.ts';
export * from './record-671-contract.ts';
export { describeWorkerNumber } from './worker-number.ts';
