// Expo transpiles only this file; the loader lets it import another TypeScript one.
import 'tsx/cjs';

export { default } from '../frontend/app.config.ts';
