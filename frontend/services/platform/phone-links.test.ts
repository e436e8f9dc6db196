import { addEventListener, getLinkingURL } from 'expo-linking';
import { trackPendingLink } from './phone-links';

const LAUNCH_URL = 'https://pora.test/invite/first';

test.each([
  ["Google's redirect does not replace the launch link", 'pora://oauth/google?code=1', LAUNCH_URL],
  [
    'a later link replaces the launch link',
    'https://pora.test/invite/second',
    'https://pora.test/invite/second',
  ],
])('%s', (_name, url, expectedUrl) => {
  getLinkingURL.mockReturnValue(LAUNCH_URL);
  const pendingLink = trackPendingLink();
  addEventListener.mock.lastCall[1]({ url });
  expect(pendingLink.getUrl()).toBe(expectedUrl);
});
