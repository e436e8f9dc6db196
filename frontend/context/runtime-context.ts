import type { Runtime } from '@/services/runtime';
import { createRequiredContext } from './required-context';

export const [RuntimeContext, useRuntime] = createRequiredContext<Runtime>('RuntimeContext');
