// The frame of a record or a form: a back button, a centred title and a pinned footer.
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { goBack } from '@/lib/navigation';
import { sizes, spacing } from '@/theme/tokens';
import { IconButton } from './IconButton';
import { Screen, type ScreenBodyProps } from './Screen';
import { ScreenTitle } from './ScreenTitle';

interface Props extends ScreenBodyProps {
  title: string;
  subtitle?: string;
  actions?: ReactNode;
}

export function DetailScreen({ title, subtitle, actions, ...body }: Props): ReactElement {
  const header = (
    <>
      <IconButton icon="chevron-back" label="Back" onPress={goBack} />
      <ScreenTitle title={title} subtitle={subtitle} variant="barTitle" centered />
      <View style={styles.actions}>{actions}</View>
    </>
  );
  return <Screen {...body} header={header} />;
}

const styles = StyleSheet.create({
  actions: { minWidth: sizes.touch, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
