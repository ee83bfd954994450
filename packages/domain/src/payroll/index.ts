export * from './contract.ts';
export * from './dominio.ts';
export * from './events.ts';
export * from './table.ts';
