// The manager's Reassign, Move, Cancel and Catch up, for tasks and projected repeats.
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { useAction } from '@/hooks/useSave';
import { useToday } from '@/hooks/useSession';
import { countOf } from '@/lib/format';
import { behindAmong, catchingUp } from '@/lib/schedule/cancel';
import type { Entry } from '@/lib/schedule/entries';
import { confirm } from '@/store/feedback.store';
import { CancelSheet } from './CancelSheet';
import { saveChange } from './ChangeSheet';
import { MoveSheet } from './MoveSheet';
import { ReassignSheet } from './ReassignSheet';

const SHEETS = { Reassign: ReassignSheet, Move: MoveSheet, Cancel: CancelSheet };
type Action = keyof typeof SHEETS;

interface Props {
  entries: readonly Entry[];
  onDone?: () => void;
}

export function EntryActions({ entries, onDone }: Props): ReactElement {
  const today = useToday();
  const [action, setAction] = useState<Action>();
  const behind = useMemo(() => behindAmong(entries, today), [entries, today]);
  const close = (): void => setAction(undefined);
  const finish = (): void => {
    close();
    onDone?.();
  };
  const [catchUp, isCatchingUp] = useAction(async () => {
    const change = catchingUp(behind);
    const series = countOf(change.count, 'series', 'series');
    const effect =
      'Every date before today goes on record as skipped, and the repeat goes on from today.';
    const isSure = await confirm({
      title: `Catch up ${series}?`,
      message: [effect, ...change.warnings].join(' '),
      confirmLabel: 'Skip missed dates',
      cancelLabel: 'Not now',
    });
    if (!isSure) return;
    await saveChange(change, `Caught up ${series}.`);
    finish();
  });
  const ActionSheet = action && SHEETS[action];
  return (
    <Row>
      {(Object.keys(SHEETS) as Action[]).map(name => (
        <Button
          key={name}
          label={name}
          variant={name === 'Cancel' ? 'dangerOutline' : 'secondary'}
          compact
          disabled={entries.length === 0}
          onPress={() => setAction(name)}
          style={styles.action}
        />
      ))}
      {behind.length > 0 && (
        <Button
          label="Catch up"
          variant="secondary"
          compact
          loading={isCatchingUp}
          onPress={() => catchUp()}
          style={styles.action}
        />
      )}
      {ActionSheet && entries.length > 0 && (
        <ActionSheet entries={entries} onClose={close} onDone={finish} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1, paddingHorizontal: 6 } });
