export * from './contract.ts';
export * from './geofence.ts';
