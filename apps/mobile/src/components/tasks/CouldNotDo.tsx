// "Couldn't do it": one tap for the reason, with an optional note. The task stays due.
import type { AttemptReason } from '@campus-safety/domain';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { TextBox } from '@/components/form/TextBox';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { saveRecord, useAction } from '@/hooks/useSave';
import { ATTEMPT_REASON_LABELS, optionsOf } from '@/lib/labels';
import { newId } from '@/lib/new-id';
import { noteError } from '@/lib/note-error';
import { roomForText } from '@/theme/large-text';
import { TapGuard } from './TapGuard';

const REASONS = optionsOf(ATTEMPT_REASON_LABELS);

interface Props {
  taskId: string;
  onRecorded?: () => Promise<unknown>;
}

export function CouldNotDo({ taskId, onRecorded }: Props): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const [note, setNote] = useState('');
  const [record] = useAction(async (reason: AttemptReason) => {
    await saveRecord('task_attempts', newId(), { task_id: taskId, reason, note });
    setIsOpen(false);
    setNote('');
    await onRecorded?.();
  });
  return (
    <>
      <Button label="Couldn’t do it" variant="secondary" gloved onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title="What stopped you?" onClose={() => setIsOpen(false)}>
          <TextBox
            label="Note"
            optional
            value={note}
            onChangeText={setNote}
            error={noteError(note)}
          />
          <Text variant="small" color="textSecondary">
            Tap a reason to save. The task stays due, and your manager sees that you tried.
          </Text>
          <TapGuard>
            <Row gap="md">
              {REASONS.map(({ value, label, icon }) => (
                <Button
                  key={value}
                  label={label}
                  icon={icon}
                  variant="secondary"
                  onPress={() => record(value)}
                  gloved
                  style={styles.reason}
                />
              ))}
            </Row>
          </TapGuard>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  reason: { flexBasis: '40%', minWidth: roomForText(112) },
});
