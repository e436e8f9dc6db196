import { ApiError, type endpoints } from '@pora/core/api';
import type { Routes } from '../http/handlers.ts';

export const healthRoutes: Routes<Pick<typeof endpoints, 'getHealth'>> = {
  async getHealth({ pool }) {
    await pool.query('select 1').catch(() => {
      throw new ApiError('database_unavailable', 'The database did not answer');
    });
    return { status: 'ok' };
  },
};
