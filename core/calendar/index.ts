export * from './day-layout.ts';
export * from './imported-events.ts';
export * from './items.ts';
export * from './week-blocks.ts';
