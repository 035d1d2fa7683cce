// Says why a list of records is empty: still loading, filtered out, or nothing added yet.
import type { ComponentProps, ReactElement } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { LoadingBlocks } from '@/components/ui/LoadingBlocks';
import { useIsLoading } from '@/hooks/useRecords';

interface Props extends ComponentProps<typeof EmptyState> {
  /** Given while filters are in force. */
  onClearFilters?: () => void;
}

export function WhyEmpty({ onClearFilters, ...nothingAdded }: Props): ReactElement {
  if (useIsLoading()) return <LoadingBlocks />;
  if (!onClearFilters) return <EmptyState {...nothingAdded} />;
  return (
    <EmptyState
      icon="search"
      tone="grey"
      title="Nothing matches"
      action={{ label: 'Clear filters', variant: 'secondary', onPress: onClearFilters }}
    />
  );
}
