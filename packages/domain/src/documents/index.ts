export * from './admission.ts';
export * from './checklist-contract.ts';
export * from './checklists.ts';
export * from './contract.ts';
export * from './status.ts';
