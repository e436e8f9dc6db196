export * from './validity.ts';
