import type { ReportTargetType } from '@eloba/contract/reports';
import type { ServerContext } from './context';
import type { HttpApp } from './http/app';
import type { JobHandler } from './queue/jobs';
import type { SocketGateway } from './realtime/socket-gateway';
import type { Viewer } from './viewer';

export type MediaParentType =
  'avatar' | 'cv' | 'post' | 'sound' | 'message' | 'thread' | 'group' | 'event' | 'listing';

/** `public` files are open to anyone and to shared caches; `private` ones to this viewer only. */
export type MediaAccess = 'public' | 'private' | 'denied';

export type MediaAccessRule = (
  context: ServerContext,
  viewer: Viewer | null,
  parentId: string,
) => Promise<MediaAccess>;

/** Changes that other modules react to inside the same transaction, without an import cycle. */
export interface DomainEvents {
  /** Dispatched before the user row is deleted and its foreign keys cascade. */
  accountDeleting: { userId: string };
  /** Like `userUnbanned`, dispatched once per change, after `users.banned` is written. */
  userBanned: { userId: string };
  userUnbanned: { userId: string };
  userBlocked: { blockerId: string; blockedId: string };
  userFollowed: { followerId: string; followeeId: string };
  /** Dispatched when an attached media file becomes `ready` or `failed`. */
  mediaSettled: { parentType: MediaParentType; parentId: string };
  /** Dispatched once per post, when its status becomes `live`. */
  postPublished: { postId: string };
  /** Dispatched once per live post, before it is removed. */
  postRemoving: { postId: string };
  reportCreated: { targetType: ReportTargetType; targetId: string; openReporterCount: number };
}

type DomainEventListeners = {
  [Name in keyof DomainEvents]?: (
    transaction: ServerContext,
    event: DomainEvents[Name],
  ) => Promise<void>;
};

export interface ReportedContent {
  ownerId: string | null;
  text: string;
  mediaKeys: string[];
}

export interface ReportTarget {
  /** Returns the content as `reporter` sees it, or throws `not_found` when they cannot see it. */
  getSnapshot(context: ServerContext, reporter: Viewer, id: string): Promise<ReportedContent>;
  /** Removes the content on a moderator's decision. Does nothing when it is already gone. */
  remove?(transaction: ServerContext, id: string, reason: string): Promise<void>;
}

export interface AdminCommand {
  name: string;
  argumentNames: string[];
  /** Returns the line to print. */
  run(context: ServerContext, ...values: string[]): Promise<string>;
}

export interface ServerModule {
  registerRoutes?(app: HttpApp, context: ServerContext, gateway: SocketGateway): void;
  registerSocketEvents?(gateway: SocketGateway, context: ServerContext): void;
  jobs?: JobHandler[];
  adminCommands?: AdminCommand[];
  listeners?: DomainEventListeners;
  mediaAccess?: Partial<Record<MediaParentType, MediaAccessRule>>;
  reportTargets?: Partial<Record<ReportTargetType, ReportTarget>>;
  /** Runs at every start, after the migrations and under the same lock. */
  loadReferenceData?(context: ServerContext): Promise<void>;
  /** Returns this module's sections of a member's data export. */
  exportAccountData?(context: ServerContext, userId: string): Promise<Record<string, unknown>>;
}

export async function dispatchDomainEvent<Name extends keyof DomainEvents>(
  transaction: ServerContext,
  name: Name,
  event: DomainEvents[Name],
): Promise<void> {
  for (const module of transaction.modules) {
    await module.listeners?.[name]?.(transaction, event);
  }
}
