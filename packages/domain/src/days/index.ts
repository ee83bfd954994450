export * from './contract.ts';
export * from './next-event.ts';
export * from './pairing.ts';
export * from './work-calendar.ts';
