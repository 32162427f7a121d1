import { loadSampleSounds } from '@eloba/dev/samples/sounds';
import { publishPost } from '@eloba/server/test/posts';
import { getButton } from '../support/controls';
import { expect, test } from '../support/fixtures';

test('the disc opens the Composer with its sound selected', async ({ server, openApp }) => {
  await loadSampleSounds(server.context);
  const member = await server.createMember();
  const [sound] = (await member.get('/sounds')).items;
  await publishPost(server, member, { soundId: sound.id });
  const page = await openApp(member);

  await getButton(page, `Sound: ${sound.title}`).tap();
  await expect(page.getByRole('button', { name: 'Photos by Test Member' })).toBeVisible();
  await getButton(page, 'Use this sound').tap();

  await expect(page.getByRole('heading', { name: 'New post' })).toBeVisible();
  await expect(getButton(page, `${sound.title} ${sound.artist}`)).toBeVisible();
  await expect(getButton(page, 'Remove sound')).toBeVisible();
});
