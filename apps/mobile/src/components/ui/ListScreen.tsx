// A list's frame: a big title with round actions. It is a tab unless it has `back`.
import type { ReactElement, ReactNode } from 'react';
import { goBack } from '@/lib/navigation';
import { IconButton } from './IconButton';
import { Screen, type ScreenBodyProps } from './Screen';
import { ScreenTitle } from './ScreenTitle';

interface Props extends ScreenBodyProps {
  title: string;
  subtitle?: ReactNode;
  actions?: ReactNode;
  back?: boolean;
}

export function ListScreen({
  title,
  subtitle,
  actions,
  back,
  scroll = false,
  ...body
}: Props): ReactElement {
  const header = (
    <>
      {back && <IconButton icon="chevron-back" label="Back" onPress={goBack} />}
      <ScreenTitle title={title} subtitle={subtitle} variant="display" />
      {actions}
    </>
  );
  return <Screen {...body} header={header} headerGround="page" aboveTabs={!back} scroll={scroll} />;
}
