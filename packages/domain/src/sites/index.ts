export * from './contract.ts';
export * from './coordinates.ts';
export * from './geofence.ts';
export * from './history.ts';
