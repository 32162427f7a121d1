import { expect, it } from 'vitest';
import { createDirectThread, sendMessage } from '../../../test/chats';
import { buildEventInput } from '../../../test/events';
import { createHelpRequest } from '../../../test/help';
import { createListing } from '../../../test/listings';
import { createReport, decideCase, findOpenCase } from '../../../test/moderation';
import { publishPost } from '../../../test/posts';
import { publishSound } from '../../../test/sounds';
import { useTestServer } from '../../../test/use-test-server';

const server = useTestServer();
const TEXT = 'Reported words';

/** Each creates content that holds `TEXT`, and returns its id and the path that shows it. */
const CONTENT_FACTORIES = {
  async post(owner) {
    const { id } = await publishPost(server, owner, { caption: TEXT });
    return { id, path: `/posts/${id}` };
  },
  async comment(owner, reporter) {
    const path = `/posts/${(await publishPost(server, reporter)).id}/comments`;
    return { id: (await owner.post(path, { text: TEXT })).id, path };
  },
  async listing(owner) {
    const { id } = await createListing(owner, { title: TEXT });
    return { id, path: `/listings/${id}` };
  },
  help: (owner) => createHelpRequest(owner, { text: TEXT }),
  async message(owner, reporter) {
    const threadId = await createDirectThread(owner, reporter);
    const { id } = await sendMessage(owner, threadId, TEXT);
    return { id, path: `/threads/${threadId}/messages` };
  },
  async sound(owner) {
    const { id } = await publishSound(server, owner, { title: TEXT });
    return { id, path: `/sounds/${id}` };
  },
  async event(owner) {
    const groupId = owner.account.homeCityId;
    await owner.put(`/groups/${groupId}/membership`);
    const { id } = await owner.post('/events', {
      ...buildEventInput(server, groupId),
      title: TEXT,
    });
    return { id, path: `/events/${id}` };
  },
};

it.each(Object.keys(CONTENT_FACTORIES))(
  'takes a reported %s from the queue to removal',
  async (type) => {
    const owner = await server.createMember();
    const reporter = await server.createMember();
    const moderator = await server.createMember({ role: 'moderator' });
    const { id, path } = await CONTENT_FACTORIES[type](owner, reporter);
    const readContent = async () => String((await reporter.request('GET', path)).bytes);

    await createReport(reporter, type, id);
    expect((await findOpenCase(moderator, id)).reports[0].text).toContain(TEXT);
    expect(await readContent()).toContain(TEXT);

    await decideCase(moderator, id, 'remove');
    expect(await readContent()).not.toContain(TEXT);
    expect((await owner.get('/notifications')).items[0]).toMatchObject({ kind: 'content_removed' });
  },
);
