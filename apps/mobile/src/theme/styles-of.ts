// A registered style for each token. On the web an inline style is parsed again at every render.
import { StyleSheet, type TextStyle, type ViewStyle } from 'react-native';

export function stylesOf<Name extends string, Value, Style extends TextStyle | ViewStyle>(
  tokens: Record<Name, Value>,
  styleOf: (token: Value) => Style
): Record<Name, Style> {
  const entries = Object.entries<Value>(tokens).map(([name, token]) => [name, styleOf(token)]);
  return StyleSheet.create(Object.fromEntries(entries));
}
