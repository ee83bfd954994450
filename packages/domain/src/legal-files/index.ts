export * from './contract.ts';
export { describeWorkerNumber } from './worker-number.ts';
