import { proposeMeeting } from '@pora/dev/scenarios/meetings';
import { createTeam } from '@pora/dev/scenarios/users';
import { expect, onTestFinished, test, vi } from 'vitest';
import { setUpTestServer } from '../../test/test-server.ts';
import { startWorker } from './worker.ts';

const server = setUpTestServer();

test('a stalled mail server does not delay pushes', async () => {
  const { anna, ben, cara } = await createTeam(server);
  await cara.api.registerDevice({ body: { token: 'cara-phone', platform: 'ios' } });
  let resumeMail;
  vi.spyOn(server.context.mailer, 'sendEmail').mockReturnValue(
    new Promise((resolve) => (resumeMail = resolve)),
  );
  const worker = await startWorker(server.context);
  onTestFinished(() => {
    resumeMail();
    return worker.stop();
  });

  for (let emailCount = 0; emailCount < 20; emailCount++) await proposeMeeting(anna, [ben]);
  await proposeMeeting(anna, [cara]);

  await expect.poll(() => server.pushSender.pushes).toHaveLength(1);
});
