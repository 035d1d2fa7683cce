// A stack of screens that draw their own headers.
import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { colors } from '@/theme/tokens';

const OPTIONS = { headerShown: false, contentStyle: { backgroundColor: colors.page } };

export function ScreenStack(): ReactElement {
  return <Stack screenOptions={OPTIONS} />;
}
