// The screen around the fields of a record that has a place: it saves what changed, and leaves.
import type { Resource } from '@campus-safety/domain';
import { useState, type ReactElement, type ReactNode } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { Button } from '@/components/ui/Button';
import { DetailScreen } from '@/components/ui/DetailScreen';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useTable } from '@/hooks/useRecords';
import { saveRecord, useNewId, useSubmit } from '@/hooks/useSave';
import { changedFields } from '@/lib/changed-fields';
import { goBack } from '@/lib/navigation';
import { showToast } from '@/store/feedback.store';
import { NoPlaces } from './NoPlaces';

interface Props<Values extends FieldValues, Output> {
  resource: Resource;
  /** "Issue", for the title, the button and the message. */
  noun: string;
  /** The record to edit. Without it, the form makes a new one. */
  record?: NoInfer<Partial<Output>> & { id: string };
  form: UseFormReturn<Values, unknown, Output>;
  needsRoom?: boolean;
  /** Takes the place of going back. */
  onSaved?: (id: string) => void;
  children: ReactNode;
}

export function RecordForm<Values extends FieldValues, Output extends object>({
  resource,
  noun,
  record,
  form,
  needsRoom,
  onSaved = goBack,
  children,
}: Props<Values, Output>): ReactElement {
  const [opened] = useState(record);
  const newId = useNewId();
  const leave = useLeaveGuard(form.formState.isDirty);
  const [save, isSaving] = useSubmit(form, async values => {
    const id = opened?.id ?? newId;
    await saveRecord(resource, id, changedFields<Output>(opened, values));
    showToast(`${noun} saved.`);
    leave(() => onSaved(id));
  });

  const hasBuildings = useTable('buildings').all().length > 0;
  const hasRooms = useTable('rooms').all().length > 0;
  const title = `${opened ? 'Edit' : 'New'} ${noun.toLowerCase()}`;
  if (!hasBuildings || (needsRoom && !hasRooms)) {
    return (
      <DetailScreen title={title}>
        <NoPlaces missing={hasBuildings ? 'room' : 'building'} />
      </DetailScreen>
    );
  }
  const footer = <Button label={`Save ${noun.toLowerCase()}`} loading={isSaving} onPress={save} />;
  return (
    <DetailScreen title={title} footer={footer}>
      {children}
    </DetailScreen>
  );
}
