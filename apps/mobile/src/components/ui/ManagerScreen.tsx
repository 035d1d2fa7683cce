// The teal-headed frame of the manager's screens.
import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { goBack } from '@/lib/navigation';
import { IconButton } from './IconButton';
import { Screen, type ScreenBodyProps } from './Screen';
import { ScreenTitle } from './ScreenTitle';

interface Props extends ScreenBodyProps {
  title: string;
  subtitle?: string;
  actions?: ReactNode;
}

/** Apart from the frame, which would be drawn again whenever a screen covers or uncovers it. */
function LightStatusBar(): ReactElement | null {
  return useIsFocused() ? <StatusBar style="light" /> : null;
}

export function ManagerScreen({ title, subtitle, actions, ...body }: Props): ReactElement {
  const header = (
    <>
      <LightStatusBar />
      <IconButton icon="chevron-back" label="Back" variant="onTeal" onPress={goBack} />
      <ScreenTitle title={title} subtitle={subtitle} variant="title" onTeal />
      {actions}
    </>
  );
  return <Screen {...body} header={header} headerGround="primary" />;
}
