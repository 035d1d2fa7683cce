// A manager's buttons on an incident: start the review, and close it with a note.
import { incidentReviewFields, type Incident } from '@campus-safety/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { TextField } from '@/components/form/TextField';
import { FormSheet } from '@/components/records/FormSheet';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { saveRecord, useAction } from '@/hooks/useSave';

export function IncidentReview({ incident }: { incident: Incident }): ReactElement {
  const [isClosing, setClosing] = useState(false);
  const [start] = useAction(() => saveRecord('incidents', incident.id, { status: 'under_review' }));
  const isNew = incident.status === 'submitted';
  return (
    <Row>
      {isNew && <Button label="Start review" grow onPress={() => start()} />}
      <Button
        label="Close incident"
        variant={isNew ? 'secondary' : 'primary'}
        grow
        onPress={() => setClosing(true)}
      />
      {isClosing && <CloseSheet incident={incident} onClose={() => setClosing(false)} />}
    </Row>
  );
}

interface SheetProps {
  incident: Incident;
  onClose: () => void;
}

function CloseSheet({ incident, onClose }: SheetProps): ReactElement {
  const form = useForm({
    resolver: zodResolver(incidentReviewFields),
    defaultValues: { status: 'closed', review_note: incident.review_note ?? '' },
  });
  return (
    <FormSheet
      title="Close incident"
      form={form}
      button={{ label: 'Save and close' }}
      onSave={review => saveRecord('incidents', incident.id, review)}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="review_note"
        label="Review note"
        kind="multiline"
        hint="The reporter sees this note. A closed incident can’t be changed."
      />
    </FormSheet>
  );
}
