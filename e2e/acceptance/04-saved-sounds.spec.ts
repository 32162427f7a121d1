import { loadSampleSounds } from '@eloba/dev/samples/sounds';
import { getButton } from '../support/controls';
import { expect, test } from '../support/fixtures';

test('a removed sound is listed when it is saved again', async ({ server, openApp }) => {
  const member = await server.createMember();
  await loadSampleSounds(server.context);
  const [{ id, title }] = (await member.get('/sounds')).items;
  await member.put(`/sounds/${id}/save`);
  const page = await openApp(member, '/sounds/saved');
  const savedRow = getButton(page, `Use ${title} in a new post`);

  await getButton(page, `Remove ${title} from saved`).tap();
  await expect(page.getByText('No saved sounds')).toBeVisible();
  await expect(savedRow).toBeHidden();

  await getButton(page, 'Browse sounds').last().tap();
  await page.getByText(title).tap();
  await getButton(page, 'Save').tap();
  await expect(getButton(page, 'Saved')).toBeVisible();
  await getButton(page, 'Back').tap();
  await expect(savedRow).toBeVisible();
});
