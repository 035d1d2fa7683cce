// One container in a list.
import type { Container } from '@campus-safety/domain';
import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { Badge } from '@/components/ui/Badge';
import { RowCard } from '@/components/ui/RowCard';
import { usePlaceLabel } from '@/hooks/useNames';
import { hazardsLabel, quantityLabel } from './container-labels';
import { ContainerBadges } from './ContainerBadges';

export const ContainerCard = memo(function ContainerCard({
  container,
}: {
  container: Container;
}): ReactElement {
  const cas = container.cas ? ` · CAS ${container.cas}` : '';
  // One badge for them all, since each keystroke of a search draws every card again.
  const hazards = hazardsLabel(container.hazard_classes);
  return (
    <RowCard
      icon="flask"
      tone={container.status === 'disposed' ? 'grey' : 'teal'}
      title={container.chemical_name}
      subtitle={`${quantityLabel(container)}${cas}\n${usePlaceLabel(container)}`}
      badges={
        <>
          <ContainerBadges container={container} />
          {!!hazards && <Badge label={hazards} />}
        </>
      }
      onPress={() => router.push(`/containers/${container.id}`)}
    />
  );
});
