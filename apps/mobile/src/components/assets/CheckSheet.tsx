// Logs a check of an asset, and offers to raise an issue if it needs attention.
import { assetCheckFields, type Asset } from '@campus-safety/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { ChoiceField } from '@/components/form/ChoiceField';
import { TextField } from '@/components/form/TextField';
import type { IssuePrefill } from '@/components/issues/IssueForm';
import { FormSheet } from '@/components/records/FormSheet';
import { saveRecord, useNewId } from '@/hooks/useSave';
import { optionsOf } from '@/lib/labels';
import { confirm, showToast } from '@/store/feedback.store';
import { CHECK_RESULT_LABELS } from './asset-labels';

interface Props {
  asset: Asset;
  onClose: () => void;
}

const RESULT_OPTIONS = optionsOf(CHECK_RESULT_LABELS);

async function offerIssue(asset: Asset, note: string | null): Promise<void> {
  const isWanted = await confirm({
    title: 'Raise an issue?',
    message: `The check is saved. An issue lets someone follow up on ${asset.label}.`,
    confirmLabel: 'Raise issue',
    cancelLabel: 'Not now',
  });
  if (!isWanted) return;
  const params = {
    asset_id: asset.id,
    building_id: asset.building_id,
    room_id: asset.room_id ?? '',
    title: `${asset.label} needs attention`,
    description: note ?? '',
  } satisfies IssuePrefill;
  router.push({ pathname: '/issue-form', params });
}

export function CheckSheet({ asset, onClose }: Props): ReactElement {
  const id = useNewId();
  const form = useForm({
    resolver: zodResolver(assetCheckFields),
    defaultValues: { asset_id: asset.id, note: '' },
  });
  return (
    <FormSheet
      title="Log a check"
      form={form}
      button={{ label: 'Save check' }}
      onSave={async check => {
        await saveRecord('asset_checks', id, check);
        if (check.result === 'ok') showToast('Check saved.');
        else void offerIssue(asset, check.note);
      }}
      onClose={onClose}
    >
      <ChoiceField control={form.control} name="result" label="Result" options={RESULT_OPTIONS} />
      <TextField control={form.control} name="note" label="Note" kind="multiline" optional />
    </FormSheet>
  );
}
