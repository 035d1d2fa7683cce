// A text input as tall as its text.
import type { ReactElement } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

export function GrowingInput(props: TextInputProps): ReactElement {
  return <TextInput multiline scrollEnabled={false} {...props} />;
}
