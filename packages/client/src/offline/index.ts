export * from './device-clock';
export * from './face-gate';
export * from './punch-queue';
export * from './punch-storage';
export * from './storage';
export * from './sync-loop';
export * from './serial-queue';
