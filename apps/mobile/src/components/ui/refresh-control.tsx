// A scroll view's refresh control, which spins until `onRefresh` settles.
import { useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { colors } from '@/theme/tokens';

interface Props extends Omit<RefreshControlProps, 'refreshing' | 'onRefresh'> {
  onRefresh: () => Promise<unknown>;
}

function PullToRefresh({ onRefresh, ...fromScrollView }: Props): ReactElement {
  const [isRefreshing, setRefreshing] = useState(false);
  const refresh = (): void => {
    setRefreshing(true);
    void onRefresh().finally(() => setRefreshing(false));
  };
  return (
    <RefreshControl
      {...fromScrollView}
      refreshing={isRefreshing}
      onRefresh={refresh}
      tintColor={colors.primary}
      colors={[colors.primary]}
    />
  );
}

export const refreshControlFor = (
  onRefresh: Props['onRefresh'] | undefined
): ReactElement<RefreshControlProps> | undefined =>
  onRefresh && <PullToRefresh onRefresh={onRefresh} />;
