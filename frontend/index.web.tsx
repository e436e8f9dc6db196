import { registerRootComponent } from 'expo';
import { maybeCompleteAuthSession } from 'expo-web-browser';
import { requireHttpsOrigin } from '@/services/api/origin';
import { createBrowserServices } from '@/services/platform/browser-services';
import { App } from './app';

// Google's consent popup loads this bundle too, only to hand its result to the opening window.
if (maybeCompleteAuthSession().type !== 'success') {
  const services = createBrowserServices(requireHttpsOrigin(location.origin));
  registerRootComponent(() => <App services={services} />);
}
