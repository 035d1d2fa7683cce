// A short form in a sheet. It closes once saved, and asks before typed text is lost.
import type { ReactElement, ReactNode } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { confirmDiscard } from '@/hooks/useLeaveGuard';
import { useSubmit } from '@/hooks/useSave';

interface Props<Values extends FieldValues, Output> {
  title: string;
  form: UseFormReturn<Values, unknown, Output>;
  button: Pick<ButtonProps, 'label' | 'variant'>;
  onSave: (values: Output) => Promise<unknown>;
  onClose: () => void;
  children: ReactNode;
}

export function FormSheet<Values extends FieldValues, Output>({
  title,
  form,
  button,
  onSave,
  onClose,
  children,
}: Props<Values, Output>): ReactElement {
  const { isDirty } = form.formState;
  const [save, isSaving] = useSubmit(form, values => onSave(values).then(onClose));
  const dismiss = async (): Promise<void> => {
    if (!isDirty || (await confirmDiscard())) onClose();
  };
  const footer = <Button {...button} loading={isSaving} onPress={save} />;
  return (
    <Sheet title={title} onClose={dismiss} footer={footer}>
      {children}
    </Sheet>
  );
}
