import { loadSampleSounds } from '@eloba/dev/samples/sounds';
import { addPhotos, publishDraft } from '../support/composer';
import { getButton } from '../support/controls';
import { expect, test } from '../support/fixtures';

test('three photos with a saved sound go live as a slideshow', async ({ server, openApp }) => {
  await loadSampleSounds(server.context);
  const member = await server.createMember();
  const [sound] = (await member.get('/sounds')).items;
  await member.put(`/sounds/${sound.id}/save`);
  const page = await openApp(member);

  await getButton(page, 'New post').tap();
  await addPhotos(page, [200, 300, 400]);
  await page.getByRole('button', { name: 'Choose sound' }).tap();
  await page.getByRole('tab', { name: 'Saved' }).tap();
  await page.getByText(sound.title).tap();
  await publishDraft(page);

  const post = page.getByRole('article');
  await expect(post.getByRole('button', { name: `Sound: ${sound.title}` })).toBeVisible();
  expect((await member.get(`/sounds/${sound.id}`)).useCount).toBe(sound.useCount + 1);

  // With the clock paused, the slideshow moves only when the test moves time.
  await page.clock.install();
  await page.reload();
  const dots = post.getByRole('img', { name: /^Photo \d of 3$/ });
  const getPosition = async () => Number((await dots.getAttribute('aria-label')).split(' ')[1]);
  await dots.waitFor();
  await page.clock.pauseAt(Date.now() + 60_000);
  const startPosition = await getPosition();
  while ((await getPosition()) === startPosition) await page.clock.runFor(100);

  const position = await getPosition();
  await page.clock.runFor(4000);
  expect(await getPosition()).toBe(position);
  await page.clock.runFor(700);
  await expect.poll(getPosition).toBe((position % 3) + 1);
});
