// How far a run has got, and why its last change isn't saved if it isn't.
import { unansweredItems, type Inspection } from '@campus-safety/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { useRunResults } from '@/hooks/useRunResults';
import type { RunStore } from '@/store/run.store';
import { spacing } from '@/theme/tokens';
import { answeredLabel } from './run-labels';

export function RunProgress({ run, store }: { run: Inspection; store: RunStore }): ReactElement {
  const { items } = run;
  const results = useRunResults(run, store);
  const failure = useStore(store, state => state.failure);
  return (
    <>
      <View style={styles.progress}>
        <View style={styles.bar}>
          <ProgressBar
            label="Items answered"
            value={items.length - unansweredItems(items, results).length}
            total={items.length}
          />
        </View>
        <Text variant="captionStrong" color="textSecondary">
          {answeredLabel(items, results)}
        </Text>
      </View>
      {!!failure && (
        <Notice tone="red" title="Your last change isn’t saved" message={failure}>
          <Button label="Try again" compact onPress={() => void store.getState().save()} />
        </Notice>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  progress: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  bar: { flex: 1 },
});
