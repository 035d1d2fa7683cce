// A text input as tall as its text. A browser's does not grow by itself.
import { useLayoutEffect, useRef, type ReactElement } from 'react';
import { TextInput, useWindowDimensions, type TextInputProps } from 'react-native';

export function GrowingInput({ style, ...props }: TextInputProps): ReactElement {
  const input = useRef<TextInput & HTMLTextAreaElement>(null);
  const { width } = useWindowDimensions();
  useLayoutEffect(() => {
    const area = input.current;
    if (!area) return;
    area.style.height = 'auto';
    area.style.height = `${area.scrollHeight + area.offsetHeight - area.clientHeight}px`;
  }, [props.value, width]);
  // The list's gesture turns selection off, and Safari then refuses typing.
  return (
    <TextInput
      ref={input}
      multiline
      numberOfLines={1}
      {...props}
      style={[style, { userSelect: 'text' }]}
    />
  );
}
