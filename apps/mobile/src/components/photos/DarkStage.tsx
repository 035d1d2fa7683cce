// The dark full screen of the camera and the photo viewer: a title, the picture and its controls.
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { surfaces } from '@/theme/surfaces';
import { colors, spacing } from '@/theme/tokens';

interface Props {
  title: string;
  onClose: () => void;
  controls: ReactNode;
  children: ReactNode;
}

export function DarkStage({ title, onClose, controls, children }: Props): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <View style={[styles.stage, { paddingTop: top, paddingBottom: bottom }]}>
      <View style={[surfaces.column, styles.bar]}>
        <Text variant="barTitle" color="onPrimary" heading={2}>
          {title}
        </Text>
        <IconButton icon="close" label="Close" onPress={onClose} />
      </View>
      <View style={styles.picture}>{children}</View>
      <View style={[surfaces.column, styles.bar]}>{controls}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, backgroundColor: colors.viewfinder },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    padding: spacing.lg,
  },
  picture: { flex: 1 },
});
