// The strip under every header while there is no connection.
import type { ReactElement } from 'react';
import { Notice } from '@/components/ui/Notice';
import { useConnection } from '@/hooks/useSync';

export function SyncBanner(): ReactElement | null {
  if (useConnection() === 'online') return null;
  return <Notice tone="amber" icon="cloud-offline" message="Offline. Your work is saved here." />;
}
