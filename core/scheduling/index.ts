export * from './commitments.ts';
export { rankTimes } from './rank.ts';
export { getWidestRange } from './search-window.ts';
export * from './search.ts';
export * from './validation.ts';
