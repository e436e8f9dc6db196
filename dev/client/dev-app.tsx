import { App } from '@/app';
import type { Services } from '@/services/services';
import { registerRootComponent } from 'expo';
import { DemoSignIn } from './demo-sign-in';
import { createRelayedPushDevice } from './push-relay';

export function registerDevApp(origin: string, platformServices: Services): void {
  const { createPushService } = createRelayedPushDevice(origin);
  const services = { ...platformServices, createPushService };
  registerRootComponent(() => (
    <App services={services}>
      <DemoSignIn origin={origin} />
    </App>
  ));
}
