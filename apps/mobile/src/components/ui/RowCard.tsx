// A row on a card of its own: one task, issue, container or asset in a list.
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { surfaces } from '@/theme/surfaces';
import { colors } from '@/theme/tokens';
import { RowItem, type RowItemProps } from './RowItem';

export function RowCard(props: RowItemProps): ReactElement {
  return (
    <RowItem {...props} tileSize={48} style={[surfaces.card, props.selected && styles.selected]} />
  );
}

const styles = StyleSheet.create({ selected: { backgroundColor: colors.primaryTint } });
