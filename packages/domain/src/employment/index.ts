export * from './changes.ts';
export * from './company-zone.ts';
export * from './contract.ts';
export * from './impact.ts';
export * from './plan-terms.ts';
export * from './terms.ts';
export * from './timekeeping.ts';
