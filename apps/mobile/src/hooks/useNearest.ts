// The device's position while "Nearest" is on.
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import type { Point } from '@/lib/distance';
import { isLocationDenied, locateDevice } from '@/services/location.service';

type Status = 'off' | 'locating' | 'on' | 'failed' | 'denied';

export interface Nearest {
  status: Status;
  position: Point | null;
  toggle: () => void;
}

export function useNearest(): Nearest {
  const [status, setStatus] = useState<Status>('off');
  const [position, setPosition] = useState<Point | null>(null);

  // The user may change the permission in the device's settings, and come back.
  useEffect(() => {
    const apply = (isDenied: boolean): void =>
      setStatus(current => (isDenied ? 'denied' : current === 'denied' ? 'off' : current));
    // If the permission can't be read, pressing Nearest says that the location wasn't found.
    const check = (): void => void isLocationDenied().then(apply, () => apply(false));
    check();
    const listener = AppState.addEventListener('change', state => state === 'active' && check());
    return () => listener.remove();
  }, []);

  useEffect(() => {
    if (status !== 'locating') return;
    let isCurrent = true;
    locateDevice().then(
      found => {
        if (!isCurrent) return;
        setPosition(found);
        setStatus(found ? 'on' : 'denied');
      },
      () => isCurrent && setStatus('failed')
    );
    return () => {
      isCurrent = false;
    };
  }, [status]);

  return {
    status,
    position: status === 'on' ? position : null,
    toggle: () => setStatus(status === 'on' || status === 'locating' ? 'off' : 'locating'),
  };
}
