// Expo transpiles only this file; the loader lets it import another TypeScript one.
import 'tsx/cjs';
import config from '../frontend/app.config.ts';

// A development build loads its JavaScript from Metro over the local network.
const infoPlist = { NSAppTransportSecurity: { NSAllowsLocalNetworking: true } };

export default { ...config, ios: { ...config.ios, infoPlist } };
