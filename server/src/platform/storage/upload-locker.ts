import { ERRORS, type Locker, MemoryLocker } from '@tus/server';
import type { SessionLocks } from '../session-locks';

/** Lets one request at a time, in any API process, write to an upload. */
export function createUploadLocker(sessionLocks: SessionLocks): Locker {
  const memoryLocker = new MemoryLocker();
  return {
    newLock(uploadId) {
      const localLock = memoryLocker.newLock(uploadId);
      const key = `upload:${uploadId}`;
      return {
        async lock(signal, requestRelease) {
          await localLock.lock(signal, requestRelease);
          const isLocked = await sessionLocks.tryLock(key).catch(() => false);
          if (isLocked) return;
          await localLock.unlock();
          throw ERRORS.ERR_LOCK_TIMEOUT;
        },
        unlock: () => sessionLocks.unlock(key).finally(() => localLock.unlock()),
      };
    },
  };
}
