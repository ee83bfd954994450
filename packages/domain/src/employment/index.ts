export * from './company-zone.ts';
export * from './terms.ts';
