export * from './suggest-fields.ts';
