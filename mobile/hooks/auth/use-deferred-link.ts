import { addEventListener, getLinkingURL } from 'expo-linking';
import { router } from 'expo-router';
import { useEffect, useRef, useState } from 'react';

// In eloba://posts/ID the first segment is the URL's host, so the whole URL is searched.
const SHARED_PATH_PATTERN = /\/(posts|listings)\/[\da-f-]{36}/;

function findSharedPath(url: string | null): string | undefined {
  return url?.match(SHARED_PATH_PATTERN)?.[0];
}

/** The router drops a link to a protected route. This opens it after sign-in and onboarding. */
export function useDeferredLink(isMember: boolean): void {
  const [launchPath] = useState(() => (isMember ? undefined : findSharedPath(getLinkingURL())));
  const pathRef = useRef(launchPath);

  useEffect(() => {
    if (isMember) {
      if (pathRef.current) router.push(pathRef.current);
      pathRef.current = undefined;
      return;
    }
    const subscription = addEventListener('url', ({ url }) => {
      pathRef.current = findSharedPath(url) ?? pathRef.current;
    });
    return () => subscription.remove();
  }, [isMember]);
}
