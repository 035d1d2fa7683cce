// One item of a run: its three answers, its note and its photos.
import type { Answer, ItemResult, TemplateItem } from '@campus-safety/domain';
import equal from 'fast-deep-equal';
import { memo, useCallback, useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';
import { useStore } from 'zustand';
import { TextBox } from '@/components/form/TextBox';
import { PhotoField } from '@/components/photos/PhotoField';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { noteError } from '@/lib/note-error';
import { blankResult, type ResultChange, type RunStore } from '@/store/run.store';
import { roomForText } from '@/theme/large-text';
import { surfaces } from '@/theme/surfaces';
import { colors, spacing } from '@/theme/tokens';
import { AnswerButtons } from './AnswerButtons';
import { FailFollowUp } from './FailFollowUp';

/** What Submit found missing. Each tap makes a new one, which takes the focus again. */
export interface Prompt {
  itemId: string;
  wants: 'answer' | 'note';
}

interface Props {
  runId: string;
  item: TemplateItem;
  number: number;
  store: RunStore;
  stored: ItemResult | undefined;
  lastFailure: ItemResult | undefined;
  prompt: Prompt | undefined;
  onChange: (itemId: string, change: ResultChange) => void;
  register: (itemId: string, view: View | null) => void;
}

const ItemPhotos = memo(PhotoField, equal);

function Item({ runId, item, number, lastFailure, prompt, ...props }: Props): ReactElement {
  const { store, stored, onChange, register } = props;
  const result =
    useStore(store, ({ entered }) => entered.get(item.id)) ?? stored ?? blankResult(item.id);
  const [isNoteOpened, setNoteOpened] = useState(false);
  const firstAnswer = useRef<View>(null);
  const noteInput = useRef<TextInput>(null);
  useEffect(() => {
    if (prompt) (prompt.wants === 'answer' ? firstAnswer : noteInput).current?.focus();
  }, [prompt]);

  const onAnswer = useCallback(
    (answer: Answer): void => onChange(item.id, { answer }),
    [item.id, onChange]
  );
  const onPhotos = useCallback(
    (photo_ids: string[]): void => onChange(item.id, { photo_ids }),
    [item.id, onChange]
  );

  const isFailed = result.answer === 'fail';
  const isMissing = prompt !== undefined && result.answer === null;
  const showsNote = isNoteOpened || isFailed || result.note !== null;
  return (
    <View
      ref={view => register(item.id, view)}
      role="group"
      aria-label={item.text}
      style={[surfaces.card, styles.card, isMissing && styles.missing]}
    >
      <View style={styles.question}>
        <Text variant="button" color="textMuted">
          {number}.
        </Text>
        <Text variant="button" style={styles.fill}>
          {item.text}
        </Text>
      </View>
      {lastFailure && (
        <Text variant="captionStrong" tone="amber">
          {['Failed last time here', lastFailure.note].filter(Boolean).join(': ')}
        </Text>
      )}
      {isMissing && <Notice tone="red" message="Answer this item before you submit." />}
      <AnswerButtons ref={firstAnswer} value={result.answer} onAnswer={onAnswer} />
      {showsNote && (
        <TextBox
          ref={noteInput}
          label="Note"
          kind="multiline"
          hideLabel
          placeholder={isFailed ? 'What did you find?' : 'Note'}
          autoFocus={isNoteOpened}
          value={result.note ?? ''}
          error={noteError(result.note ?? '')}
          onChangeText={note => onChange(item.id, { note })}
        />
      )}
      <Row style={styles.extras}>
        {!showsNote && (
          <Button
            label="Add note"
            icon="create-outline"
            variant="text"
            compact
            onPress={() => setNoteOpened(true)}
          />
        )}
        <View style={result.photo_ids.length > 0 ? styles.ownLine : styles.photoButton}>
          <ItemPhotos compact value={result.photo_ids} onChange={onPhotos} />
        </View>
      </Row>
      {isFailed && <FailFollowUp runId={runId} item={item} result={result} />}
    </View>
  );
}

/** Each save brings new copies of the stored results, so they are compared by value. */
export const RunItem = memo(
  Item,
  (before, after) => before.prompt === after.prompt && equal(before, after)
);

const styles = StyleSheet.create({
  card: {
    gap: spacing.md,
    padding: 14,
    borderWidth: 2,
    borderColor: colors.transparent,
  },
  missing: { borderColor: colors.danger },
  question: { flexDirection: 'row', gap: 6 },
  fill: { flex: 1 },
  extras: { marginVertical: -spacing.sm },
  photoButton: { flexGrow: 1, flexBasis: roomForText(120) },
  ownLine: { width: '100%', paddingVertical: spacing.sm },
});
