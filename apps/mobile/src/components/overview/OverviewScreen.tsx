// The state of safety on campus, in five figures that each open what they counted.
import { NEAR_EXPIRY_DAYS, SEVERITIES } from '@campus-safety/domain';
import { useDeferredValue, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Avatar } from '@/components/ui/Avatar';
import { Badge } from '@/components/ui/Badge';
import { LoadingBlocks } from '@/components/ui/LoadingBlocks';
import { ManagerScreen } from '@/components/ui/ManagerScreen';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { RowItem } from '@/components/ui/RowItem';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { StatTile } from '@/components/ui/StatTile';
import { personLabel } from '@/hooks/useNames';
import { useTable } from '@/hooks/useRecords';
import { useInstitution } from '@/hooks/useSession';
import { syncNow } from '@/hooks/useSync';
import { formatDate } from '@/lib/format';
import { SEVERITY_LABELS } from '@/lib/labels';
import { CompletionCard } from './CompletionCard';
import { RECENT_DAYS, type Figures } from './figures';
import { openFigure, useFigures } from './useFigures';

const WORST_FIRST = [...SEVERITIES].reverse();
/** On a phone. The others are drawn just after the screen shows. */
const PEOPLE_IN_SIGHT = 3;

export function OverviewScreen(): ReactElement {
  const figures = useFigures();
  return (
    <ManagerScreen title="Overview" subtitle={useInstitution().name} onRefresh={syncNow}>
      {figures ? <Sections {...figures} /> : <LoadingBlocks count={4} height={120} />}
    </ManagerScreen>
  );
}

function Sections({
  openIssues,
  recentIncidents,
  completion,
  overdue,
  expiring,
}: Figures): ReactElement {
  return (
    <>
      <CompletionCard {...completion} />
      <SectionHeader title="Open issues" />
      <Row>
        {WORST_FIRST.map(severity => (
          <StatTile
            key={severity}
            compact
            style={styles.quarter}
            icon="warning"
            {...SEVERITY_LABELS[severity]}
            value={openIssues[severity].length}
            onPress={() => openFigure('issues', severity)}
          />
        ))}
      </Row>
      <SectionHeader title="Incidents and containers" />
      <Row>
        <StatTile
          compact
          icon="bandage"
          tone="blue"
          label="Incidents"
          caption={`last ${RECENT_DAYS} days`}
          value={recentIncidents.length}
          onPress={() => openFigure('incidents')}
        />
        <StatTile
          compact
          icon="flask"
          tone="red"
          label="Expired"
          caption="containers"
          value={expiring.expired.length}
          onPress={() => openFigure('containers', 'expired')}
        />
        <StatTile
          compact
          icon="hourglass"
          tone="amber"
          label="Near expiry"
          caption={`next ${NEAR_EXPIRY_DAYS} days`}
          value={expiring.near_expiry.length}
          onPress={() => openFigure('containers', 'near_expiry')}
        />
      </Row>
      <SectionHeader title="Overdue tasks" />
      <OverdueByPerson overdue={overdue} />
    </>
  );
}

function OverdueByPerson({ overdue }: Pick<Figures, 'overdue'>): ReactElement {
  const users = useTable('users');
  const drawn = useDeferredValue(Infinity, PEOPLE_IN_SIGHT);
  return (
    <RowGroup>
      {overdue.size === 0 && (
        <RowItem icon="checkmark-circle" tone="green" title="Nothing is overdue" />
      )}
      {[...overdue].slice(0, drawn).map(([id, tasks]) => {
        const user = users.get(id);
        return (
          <RowItem
            key={id}
            leading={<Avatar name={user?.name ?? ''} size={38} muted={!user?.active} />}
            title={personLabel(user)}
            subtitle={tasks[0] && `Since ${formatDate(tasks[0].due_date)}`}
            accessibilityLabel={`${personLabel(user)}: ${tasks.length} overdue`}
            trailing={<Badge label={`${tasks.length} overdue`} tone="red" />}
            onPress={() => openFigure('overdue', id)}
          />
        );
      })}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  quarter: { flexBasis: 'auto', minWidth: '22%', paddingHorizontal: 0 },
});
