import { useEffect, useState } from 'react';
import { getServices } from '@/lib/services';

export function useLocalFileUri(path: string): string | undefined {
  const [resolved, setResolved] = useState<{ path: string; uri: string }>();
  useEffect(() => {
    const { files, reportError } = getServices();
    files.getUri(path).then((uri) => setResolved({ path, uri }), reportError);
  }, [path]);
  return resolved?.path === path ? resolved.uri : undefined;
}
