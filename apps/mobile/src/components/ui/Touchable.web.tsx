// The pressable surface under every control, with the keyboard behaviour that browsers expect.
// index.html shades it on hover and press, so that neither has to draw anything again.
import {
  useEffect,
  useImperativeHandle,
  useRef,
  type KeyboardEvent,
  type MouseEvent,
  type ReactElement,
} from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import type { TouchableProps } from './touchable-props';

const dataSet = { touchable: true };

export function Touchable({
  onPress,
  onLongPress,
  disabled,
  blocked,
  role = 'button',
  ref,
  style,
  ...rest
}: TouchableProps): ReactElement {
  const element = useRef<View & HTMLElement>(null);
  useImperativeHandle(ref, () => element.current as View);

  // As a prop, aria-disabled would also disable the element, which then swallows the press.
  useEffect(() => {
    if (blocked || disabled) element.current?.setAttribute('aria-disabled', 'true');
    else element.current?.removeAttribute('aria-disabled');
  }, [blocked, disabled]);

  const onClick = (event: MouseEvent): void => {
    event.stopPropagation();
    if (!disabled) onPress();
  };

  // A button takes both keys by itself, and Pressable takes Enter.
  const keys = onLongPress ? [' '] : [' ', 'Enter'];
  const onKeyDown = (event: KeyboardEvent): void => {
    if (role === 'button' || disabled || !keys.includes(event.key)) return;
    event.preventDefault();
    if (!event.repeat) onPress();
  };

  const shared = {
    ref: element,
    role,
    style: [styles.clipped, style],
    dataSet,
    onKeyDown,
    ...rest,
  };

  // Only Pressable knows a long press, but it renders again at each hover, focus and touch.
  return onLongPress ? (
    <Pressable {...shared} {...{ onPress, onLongPress, disabled }} />
  ) : (
    <View {...shared} {...{ onClick }} aria-disabled={disabled} tabIndex={disabled ? -1 : 0} />
  );
}

const styles = StyleSheet.create({ clipped: { overflow: 'hidden' } });
