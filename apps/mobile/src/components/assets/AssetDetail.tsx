// One asset: where it is, when it is due, and its checks.
import { mayDeleteAsset, nextCheckDue, type Asset } from '@campus-safety/domain';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Log, LogEntry } from '@/components/records/Log';
import { RecordDetail } from '@/components/records/RecordDetail';
import { Button } from '@/components/ui/Button';
import { DetailRow } from '@/components/ui/DetailRow';
import { IconButton } from '@/components/ui/IconButton';
import { RowGroup } from '@/components/ui/RowGroup';
import { useHistory } from '@/hooks/useHistory';
import { usePlaceLabel } from '@/hooks/useNames';
import { useTable } from '@/hooks/useRecords';
import { deleteRecord, useAction } from '@/hooks/useSave';
import { useCurrentUser } from '@/hooks/useSession';
import { countOf, formatDate } from '@/lib/format';
import { newestFirst } from '@/lib/natural-order';
import { goBack } from '@/lib/navigation';
import { confirm, showToast } from '@/store/feedback.store';
import { ASSET_TYPE_LABELS, CHECK_RESULT_LABELS } from './asset-labels';
import { AssetBadges } from './AssetBadges';
import { CheckSheet } from './CheckSheet';

async function deleteAsset({ id, label }: Asset): Promise<void> {
  const question = { title: `Delete ${label}?`, message: 'This can’t be undone.' };
  if (!(await confirm({ ...question, confirmLabel: 'Delete', destructive: true }))) return;
  await deleteRecord('assets', id);
  showToast('Asset deleted.');
  goBack();
}

export function AssetDetail({ asset }: { asset: Asset }): ReactElement {
  const [isChecking, setChecking] = useState(false);
  const [remove] = useAction(deleteAsset);
  const older = useHistory('asset_checks', 'asset_id', asset.id);
  const checks = useTable('asset_checks').where('asset_id', asset.id);
  const type = ASSET_TYPE_LABELS[asset.type];
  const due = nextCheckDue(asset);
  const interval = countOf(asset.check_interval_days, 'day');
  const edit = (): void => router.push(`/asset-form?id=${asset.id}`);
  return (
    <RecordDetail
      title="Asset"
      resource="assets"
      record={asset}
      heading={asset.label}
      badges={<AssetBadges asset={asset} />}
      actions={<IconButton icon="pencil" label="Edit asset" onPress={edit} />}
      footer={<Button label="Log a check" onPress={() => setChecking(true)} />}
    >
      <RowGroup>
        <DetailRow icon={type.icon} label="Type" value={type.label} />
        <DetailRow icon="location" label="Location" value={usePlaceLabel(asset)} />
        <DetailRow icon="navigate" label="Where to find it" value={asset.location_note} />
        <DetailRow
          icon="checkmark-circle"
          label="Last check"
          value={asset.last_checked ? formatDate(asset.last_checked) : 'Never'}
        />
        <DetailRow
          icon="calendar"
          label="Next due"
          value={`${due ? formatDate(due) : 'Now'} · every ${interval}`}
        />
      </RowGroup>
      <Log title="Checks" older={older} emptyMessage="No checks are logged yet.">
        {newestFirst(checks, ({ at }) => at).map(check => (
          <LogEntry
            key={check.id}
            entry={check}
            text={CHECK_RESULT_LABELS[check.result].label}
            note={check.note}
            sync={{ resource: 'asset_checks', id: check.id }}
          />
        ))}
      </Log>
      {mayDeleteAsset(useCurrentUser(), asset) && (
        <Button label="Delete asset" variant="dangerOutline" onPress={() => remove(asset)} />
      )}
      {isChecking && <CheckSheet asset={asset} onClose={() => setChecking(false)} />}
    </RecordDetail>
  );
}
