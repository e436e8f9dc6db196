export * from './clashes.ts';
export * from './status.ts';
export * from './transition.ts';
