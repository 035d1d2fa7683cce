// Rows on one card, with hairlines between them.
import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { surfaces } from '@/theme/surfaces';

export function RowGroup({ children }: { children: ReactNode }): ReactElement {
  return (
    <View style={[surfaces.card, styles.group]}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({ group: { overflow: 'hidden' } });
