// A labelled choice among any number of options, made in a sheet. PickerField binds it to a form.
import { useState, type ReactElement, type Ref } from 'react';
import type { View } from 'react-native';
import { PickerSheet, type PickerSheetProps } from '@/components/ui/PickerSheet';
import type { FieldFrameProps } from './FieldFrame';
import { SelectBox } from './SelectBox';

export interface PickerBoxOptions extends Pick<PickerSheetProps, 'options' | 'emptyMessage'> {
  placeholder?: string;
  disabled?: boolean;
}

interface Props
  extends FieldFrameProps, PickerBoxOptions, Pick<PickerSheetProps, 'value' | 'onSelect'> {
  onClear?: () => void;
  ref?: Ref<View>;
}

export function PickerBox({ options, emptyMessage, value, onSelect, ...box }: Props): ReactElement {
  const [isOpen, setOpen] = useState(false);
  const text = options.find(option => option.value === value)?.label ?? '';
  return (
    <>
      <SelectBox {...box} text={text} onPress={() => setOpen(true)} />
      {isOpen && (
        <PickerSheet
          title={box.label}
          {...{ options, emptyMessage, value, onSelect }}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
