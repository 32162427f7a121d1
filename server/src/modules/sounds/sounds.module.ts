import { eq } from 'drizzle-orm';
import type { ServerModule } from '../../platform/module';
import { handlePostPublished, handlePostRemoving } from './sounds.posts';
import { exportSoundData, getSound } from './sounds.queries';
import { registerSoundRoutes } from './sounds.routes';
import { getSoundFileAccess, settleSound, withdrawSounds } from './sounds.service';
import { sounds } from './sounds.tables';

export const soundsModule: ServerModule = {
  registerRoutes: registerSoundRoutes,
  exportAccountData: exportSoundData,
  listeners: {
    postPublished: handlePostPublished,
    postRemoving: handlePostRemoving,
    async mediaSettled(transaction, { parentType, parentId }) {
      if (parentType === 'sound') await settleSound(transaction, parentId);
    },
  },
  mediaAccess: { sound: (context, _viewer, id) => getSoundFileAccess(context, id) },
  reportTargets: {
    sound: {
      async getSnapshot(context, reporter, id) {
        const { ownerId, title, artist, audioKey } = await getSound(context, reporter, id);
        return { ownerId, text: `${title} · ${artist}`, mediaKeys: [audioKey] };
      },
      remove: (transaction, id) => withdrawSounds(transaction, eq(sounds.id, id)),
    },
  },
};
