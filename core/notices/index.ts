export * from './delivery.ts';
export * from './wording.ts';
