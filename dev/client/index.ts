import { requireHttpsOrigin } from '@/services/api/origin';
import { createPhoneServices } from '@/services/platform/phone-services';
import { registerDevApp } from './dev-app';

const origin = requireHttpsOrigin(process.env.EXPO_PUBLIC_API_URL);

registerDevApp(origin, createPhoneServices(origin));
