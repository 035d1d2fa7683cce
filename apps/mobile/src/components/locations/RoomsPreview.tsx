// What pasted lines will add, and what is left out.
import type { ReactElement } from 'react';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { countOf } from '@/lib/format';
import type { PastedRooms } from './pasted-rooms';

/** From each end of a long list, since that is where titles and totals are. */
const SHOWN_AT_EACH_END = 15;

export function RoomsPreview({
  rooms,
  repeats,
  existing,
  headings,
}: PastedRooms): ReactElement | null {
  const leftOut = [
    existing > 0 && `${existing} already in this building`,
    repeats > 0 && countOf(repeats, 'repeat'),
    ...[...new Set(headings)].map(heading => `the heading “${heading}”`),
  ].filter(Boolean);
  if (rooms.length + leftOut.length === 0) return null;

  const labels = rooms.map(({ name, floor }) => (floor ? `${name} · floor ${floor}` : name));
  const hidden = labels.length - 2 * SHOWN_AT_EACH_END;
  if (hidden > 1) labels.splice(SHOWN_AT_EACH_END, hidden, `… ${hidden} more …`);
  return (
    <Card accessibilityLabel="Preview">
      <Text variant="rowTitle">{countOf(rooms.length, 'new room')}</Text>
      {labels.length > 0 && (
        <Row gap="xs">
          {labels.map(label => (
            <Badge key={label} label={label} tone="teal" />
          ))}
        </Row>
      )}
      {leftOut.length > 0 && (
        <Text variant="caption" color="textSecondary">
          Left out: {leftOut.join('; ')}.
        </Text>
      )}
    </Card>
  );
}
