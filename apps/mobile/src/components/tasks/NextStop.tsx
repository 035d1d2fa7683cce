// The footer after a stop: where the route goes next, and the button that starts it.
import type { Task } from '@campus-safety/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useDayRoute, useStartStop } from '@/hooks/useDayRoute';
import { usePlaceLabel } from '@/hooks/useNames';
import { stopAfter } from '@/lib/day-route';
import { TapGuard } from './TapGuard';

export function NextStop({ after }: { after: Task | undefined }): ReactElement {
  const next = stopAfter(useDayRoute(), after);
  const place = usePlaceLabel(next ?? {});
  // Replacing keeps finished stops out of the stack, so Back always leads to the list.
  const [start, isStarting] = useStartStop('replace');
  return (
    <TapGuard>
      <View>
        {!!place && (
          <Text variant="rowTitle" centered>
            {place}
          </Text>
        )}
        <Text variant="caption" color="textSecondary" centered numberOfLines={2}>
          {next?.title ?? 'No more stops on your route today.'}
        </Text>
      </View>
      {next ? (
        <Button
          label="Next stop"
          icon="arrow-forward"
          loading={isStarting}
          onPress={() => start(next)}
          gloved
        />
      ) : (
        <Button label="Go to Home" icon="home" onPress={() => router.dismissTo('/')} gloved />
      )}
    </TapGuard>
  );
}
