// One container and its history.
import type { Container } from '@campus-safety/domain';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { RecordDetail } from '@/components/records/RecordDetail';
import { Button } from '@/components/ui/Button';
import { DetailRow } from '@/components/ui/DetailRow';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { usePlaceLabel } from '@/hooks/useNames';
import { formatDate } from '@/lib/format';
import { hazardsLabel, quantityLabel } from './container-labels';
import { ContainerBadges } from './ContainerBadges';
import { ContainerHistory } from './ContainerHistory';
import { DisposeSheet } from './DisposeSheet';

export function ContainerDetail({ container }: { container: Container }): ReactElement {
  const [isDisposing, setDisposing] = useState(false);
  const { id, status, cas, hazard_classes, received_date, expiry_date } = container;
  const footer = status === 'active' && (
    <Row>
      <Button label="Dispose" variant="dangerOutline" grow onPress={() => setDisposing(true)} />
      <Button label="Edit" grow onPress={() => router.push(`/container-form?id=${id}`)} />
    </Row>
  );
  return (
    <RecordDetail
      title="Container"
      resource="containers"
      record={container}
      heading={container.chemical_name}
      badges={<ContainerBadges container={container} />}
      footer={footer}
    >
      <RowGroup>
        {status === 'disposed' && (
          <DetailRow icon="trash" label="Reason for disposal" value={container.disposal_reason} />
        )}
        <DetailRow icon="barcode" label="CAS number" value={cas} />
        <DetailRow icon="beaker" label="Amount" value={quantityLabel(container)} />
        <DetailRow icon="location" label="Room" value={usePlaceLabel(container)} />
        <DetailRow icon="warning" label="Hazard classes" value={hazardsLabel(hazard_classes)} />
        <DetailRow icon="calendar" label="Received date" value={formatDate(received_date)} />
        <DetailRow icon="time" label="Expiry date" value={expiry_date && formatDate(expiry_date)} />
      </RowGroup>
      <ContainerHistory containerId={id} />
      {isDisposing && <DisposeSheet container={container} onClose={() => setDisposing(false)} />}
    </RecordDetail>
  );
}
