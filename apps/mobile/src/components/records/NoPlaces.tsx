// What to do when a record needs a place and the campus has none yet.
import { isManager } from '@campus-safety/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { useCurrentUser } from '@/hooks/useSession';

export function NoPlaces({ missing }: { missing: 'building' | 'room' }): ReactElement {
  const mayAdd = isManager(useCurrentUser());
  const action = { label: 'Open Locations', onPress: () => router.push('/locations') };
  return (
    <EmptyState
      icon="business"
      title={mayAdd ? `Add a ${missing} first` : `Ask a manager to add a ${missing} first`}
      message={`This record needs a place, and there are no ${missing}s yet.`}
      action={mayAdd ? action : undefined}
    />
  );
}
