import {
  connectCall,
  expectInboundMedia,
  listStatistics,
  openCallDevices,
  sendCandidatesFirst,
} from '../support/calls';
import { LAUNCH_OPTIONS } from '../support/chromium';
import { test as baseTest, expect } from '../support/fixtures';
import { startTurnServer } from '../support/turn-server';

const test = baseTest.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
  async serverSettings({}, provide) {
    const turnServer = await startTurnServer();
    try {
      await turnServer.waitUntilListening();
      await provide(turnServer.settings);
    } finally {
      await turnServer.close();
    }
  },
});

// coturn is not a prerequisite of `npm test`.
if (process.env.TEST_TURN) {
  const args = [...LAUNCH_OPTIONS.args, '--allow-loopback-in-peer-connection'];
  test.use({ launchOptions: { ...LAUNCH_OPTIONS, args } });

  test('a relay-only call connects when candidates arrive before the descriptions', async ({
    openApp,
    server,
  }) => {
    const pages = await openCallDevices({ openApp, server });
    for (const page of pages) await sendCandidatesFirst(page);
    await connectCall(pages, 'Video call');

    for (const page of pages) {
      await expectInboundMedia(page, 'audio');
      await expectInboundMedia(page, 'video');
      const candidates = await listStatistics(page, 'local-candidate');
      const candidateTypes = new Set(candidates.map(({ candidateType }) => candidateType));
      expect(candidateTypes).toEqual(new Set(['relay']));
    }
  });
}
