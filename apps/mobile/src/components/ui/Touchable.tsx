// The pressable surface under every control.
import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import type { TouchableProps } from './touchable-props';

export function Touchable({ blocked, children, ...rest }: TouchableProps): ReactElement {
  // Paper's ripple overwrites the disabled state of whatever can still be pressed.
  if (blocked)
    return (
      <Pressable role="button" {...rest} disabled={undefined} aria-disabled>
        {children}
      </Pressable>
    );
  return (
    <TouchableRipple borderless role="button" {...rest}>
      <>{children}</>
    </TouchableRipple>
  );
}
