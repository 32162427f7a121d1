import type { ServerModule } from '../platform/module';
import { authModule } from './auth/auth.module';
import { callsModule } from './calls/calls.module';
import { chatsModule } from './chats/chats.module';
import { eventsModule } from './events/events.module';
import { groupsModule } from './groups/groups.module';
import { helpModule } from './help/help.module';
import { listingsModule } from './listings/listings.module';
import { mediaModule } from './media/media.module';
import { missionsModule } from './missions/missions.module';
import { moderationModule } from './moderation/moderation.module';
import { moneyModule } from './money/money.module';
import { notificationsModule } from './notifications/notifications.module';
import { peopleModule } from './people/people.module';
import { postsModule } from './posts/posts.module';
import { soundsModule } from './sounds/sounds.module';

export const serverModules: ServerModule[] = [
  authModule,
  peopleModule,
  mediaModule,
  postsModule,
  soundsModule,
  chatsModule,
  callsModule,
  groupsModule,
  eventsModule,
  listingsModule,
  moderationModule,
  moneyModule,
  helpModule,
  missionsModule,
  notificationsModule,
];
