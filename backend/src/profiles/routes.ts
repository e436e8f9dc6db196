import type { profileEndpoints } from '@pora/core/api';
import type { Routes } from '../http/handlers.ts';
import { closeAccount } from './deletion.ts';
import { updateProfile } from './update.ts';

export const profileRoutes: Routes<typeof profileEndpoints> = {
  getProfile: ({ user }) => user,
  updateProfile: (context, { body }) => updateProfile(context, body),
  requestDeletion: closeAccount,
};
