// Home: the day's progress, the route through it, and the rest of the app at a glance.
import { useMemo, type ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { List } from '@/components/ui/List';
import { Screen } from '@/components/ui/Screen';
import { useDayRoute } from '@/hooks/useDayRoute';
import { useToday } from '@/hooks/useSession';
import { syncNow } from '@/hooks/useSync';
import { sizes, spacing } from '@/theme/tokens';
import { AtAGlance } from './AtAGlance';
import { DayHero } from './DayHero';
import { FirstSteps } from './FirstSteps';
import { HomeBar } from './HomeBar';
import { routeRows, type RouteRow } from './route-rows';
import { RouteRowView } from './RouteRowView';

const TWO_COLUMNS_FROM = 960;
const ROWS_IN_SIGHT = 8;

const renderRow = ({ item }: { item: RouteRow }): ReactElement => <RouteRowView row={item} />;
const keyOf = (row: RouteRow): string => row.key;
const kindOf = (row: RouteRow): string => row.kind;

export function HomeScreen(): ReactElement {
  const route = useDayRoute();
  const today = useToday();
  const rows = useMemo(() => routeRows(route, today), [route, today]);
  const isWide = useWindowDimensions().width >= TWO_COLUMNS_FROM;
  return (
    <Screen header={<HomeBar />} aboveTabs scroll={false} wide={isWide}>
      <View style={styles.columns}>
        <View style={styles.route}>
          <List
            data={rows}
            renderItem={renderRow}
            keyExtractor={keyOf}
            getItemType={kindOf}
            onRefresh={syncNow}
            header={
              <>
                <DayHero route={route} />
                <FirstSteps />
              </>
            }
            ListFooterComponent={
              isWide ? null : <AtAGlance isInSight={rows.length < ROWS_IN_SIGHT} />
            }
          />
        </View>
        {isWide && (
          <ScrollView style={styles.aside} contentContainerStyle={styles.asideContent}>
            <AtAGlance />
          </ScrollView>
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row' },
  route: { flex: 1 },
  aside: { flexGrow: 0, width: sizes.narrow },
  asideContent: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xxxl },
});
