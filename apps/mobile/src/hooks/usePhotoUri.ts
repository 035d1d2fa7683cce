// A photo's address, whether it waits on this device or is on the server.
import { useEffect, useState } from 'react';
import { photoUri } from '@/services/photos.service';
import { useConnection } from './useSync';

/** Undefined while it loads, and null when it can't be had. It is tried again on reconnecting. */
export function usePhotoUri(id: string): string | null | undefined {
  const [found, setFound] = useState<{ id: string; uri: string | null }>();
  const connection = useConnection();
  useEffect(() => {
    let isCurrent = true;
    void photoUri(id)
      .catch(() => null)
      .then(uri => isCurrent && setFound({ id, uri }));
    return () => {
      isCurrent = false;
    };
  }, [id, connection]);
  return found?.id === id ? found.uri : undefined;
}
