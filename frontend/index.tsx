import { registerRootComponent } from 'expo';
import { requireHttpsOrigin } from '@/services/api/origin';
import { createPhoneServices } from '@/services/platform/phone-services';
import { App } from './app';

const services = createPhoneServices(requireHttpsOrigin(process.env.EXPO_PUBLIC_API_URL));

registerRootComponent(() => <App services={services} />);
