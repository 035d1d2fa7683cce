// A template's items: typed in place, and reordered by drag or by buttons.
import { LIMITS } from '@campus-safety/domain';
import { useState, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import DraggableFlatList from 'react-native-draggable-flatlist';
import { Button } from '@/components/ui/Button';
import { sizes, spacing } from '@/theme/tokens';
import { DragFrame } from './DragFrame';
import { ItemRow } from './ItemRow';
import { moved, newItem, splitItem, type DraftItem } from './template-draft';

/** Only the handles' edge drags; the rest of the list scrolls. */
const HANDLES_EDGE = { left: 0, width: spacing.lg + sizes.button };

interface Props {
  items: DraftItem[];
  errors: (string | undefined)[];
  onChange: (items: DraftItem[]) => void;
  header: ReactNode;
  footer: ReactNode;
}

export function ItemList({ items, errors, onChange, header, footer }: Props): ReactElement {
  const [focusedId, setFocusedId] = useState<string>();

  const replace = (item: DraftItem, rows: DraftItem[]): void =>
    onChange(items.flatMap(each => (each.id === item.id ? rows : each)));

  function type(item: DraftItem, typed: string): void {
    const rows = splitItem(item, typed);
    if (rows.length > 1) setFocusedId(rows.findLast(row => row.id !== item.id)?.id);
    replace(item, rows);
  }

  function add(): void {
    const item = newItem();
    setFocusedId(item.id);
    onChange([...items, item]);
  }

  function move(from: number, to: number): void {
    onChange(moved(items, from, to));
    AccessibilityInfo.announceForAccessibility(`Moved to place ${to + 1} of ${items.length}`);
  }

  return (
    <DragFrame>
      <DraggableFlatList
        data={items}
        keyExtractor={item => item.id}
        onDragEnd={({ data }) => onChange(data)}
        dragHitSlop={HANDLES_EDGE}
        // A row must exist to take the focus, and to be measured for a drag.
        initialNumToRender={LIMITS.templateItems}
        keyboardShouldPersistTaps="handled"
        containerStyle={styles.list}
        contentContainerStyle={styles.content}
        ListHeaderComponent={<View style={styles.header}>{header}</View>}
        ListFooterComponent={
          <View style={styles.footer}>
            <Button label="Add item" icon="add" variant="secondary" onPress={add} />
            {footer}
          </View>
        }
        renderItem={({ item, drag, isActive }) => {
          const index = items.findIndex(each => each.id === item.id);
          return (
            <ItemRow
              text={item.text}
              place={index + 1}
              isLast={index === items.length - 1}
              isDragged={isActive}
              autoFocus={item.id === focusedId}
              error={errors[index]}
              onType={typed => type(item, typed)}
              onDrag={drag}
              onMove={step => move(index, index + step)}
              onRemove={() => replace(item, [])}
            />
          );
        }}
      />
    </DragFrame>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, flexShrink: 1 },
  content: { padding: spacing.lg, paddingBottom: spacing.xxxl },
  header: { gap: spacing.md, paddingBottom: spacing.md },
  footer: { gap: spacing.lg },
});
