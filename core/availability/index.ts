export * from './edits.ts';
export * from './patches.ts';
export * from './rectangles.ts';
export * from './timeline.ts';
export * from './week.ts';
