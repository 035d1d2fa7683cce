// The pressable surface under every control, with the keyboard behaviour that browsers expect.
import {
  useEffect,
  useImperativeHandle,
  useRef,
  type KeyboardEvent,
  type ReactElement,
} from 'react';
import type { View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import type { TouchableProps } from './touchable-props';

export function Touchable({
  blocked,
  role = 'button',
  ref,
  children,
  ...rest
}: TouchableProps): ReactElement {
  const element = useRef<View & HTMLElement>(null);
  useImperativeHandle(ref, () => element.current as View);

  // As a prop, aria-disabled would also disable the element, which then swallows the press.
  useEffect(() => {
    if (blocked || rest.disabled) element.current?.setAttribute('aria-disabled', 'true');
    else element.current?.removeAttribute('aria-disabled');
  }, [blocked, rest.disabled]);

  // react-native-web takes Space on buttons only.
  const onKeyDown = (event: KeyboardEvent): void => {
    if (event.key !== ' ' || role === 'button' || rest.disabled) return;
    event.preventDefault();
    if (!event.repeat) rest.onPress();
  };

  return (
    <TouchableRipple borderless ref={element} role={role} {...rest} {...{ onKeyDown }}>
      <>{children}</>
    </TouchableRipple>
  );
}
