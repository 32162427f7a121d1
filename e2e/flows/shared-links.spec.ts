import { createListing } from '@eloba/server/test/listings';
import { publishPost } from '@eloba/server/test/posts';
import { expectText, tapButton } from '../support/controls';
import { test } from '../support/fixtures';
import { completeOnboarding, signIn } from '../support/sign-in';

test('a link opened while signed out leads to its post after sign-in', async ({
  openApp,
  server,
}) => {
  const post = await publishPost(server, await server.createMember(), { caption: 'Old town' });
  const page = await openApp(null, `/posts/${post.id}`);
  await signIn(page, server, (await server.createMember()).address);
  await expectText(page, 'Old town');
});

test("a newcomer's link opens above the feed after onboarding", async ({ openApp, server }) => {
  const listing = await createListing(await server.createMember());
  const page = await openApp(null, `/listings/${listing.id}`);
  await signIn(page, server, 'newcomer@example.com');
  await completeOnboarding(page, 'Nərgiz', 'Berlin');
  await expectText(page, listing.title);
  await tapButton(page, 'Back');
  await expectText(page, 'Follow people or join a city group');
});
