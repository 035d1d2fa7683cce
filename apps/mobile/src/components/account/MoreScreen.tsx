// The More tab: the user's card, and every screen that has no tab, by role.
import { isAdmin, isManager } from '@campus-safety/domain';
import { router, type Href } from 'expo-router';
import type { ReactElement } from 'react';
import { Avatar } from '@/components/ui/Avatar';
import { Badge } from '@/components/ui/Badge';
import { ListScreen } from '@/components/ui/ListScreen';
import { RowCard } from '@/components/ui/RowCard';
import { RowGroup } from '@/components/ui/RowGroup';
import { RowItem, type RowItemProps } from '@/components/ui/RowItem';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useProfile } from '@/hooks/useProfile';
import { useInstitution } from '@/hooks/useSession';
import { useRejectedCount, useUnsentCount } from '@/hooks/useSync';
import { ROLE_LABELS } from '@/lib/labels';

function LinkRow({ href, ...row }: RowItemProps & { href: Href }): ReactElement {
  return <RowItem {...row} onPress={() => router.push(href)} />;
}

function SyncRow(): ReactElement {
  const unsent = useUnsentCount();
  const tone = useRejectedCount() > 0 ? 'red' : 'amber';
  return (
    <LinkRow
      href="/sync"
      icon="sync"
      tone="blue"
      title="Sync"
      subtitle={unsent > 0 ? 'Saved on this device' : 'Everything is sent'}
      trailing={unsent > 0 && <Badge label={`${unsent} unsent`} tone={tone} />}
    />
  );
}

export function MoreScreen(): ReactElement {
  const user = useProfile();
  const institution = useInstitution();
  return (
    <ListScreen title="More" scroll>
      <RowCard
        leading={<Avatar name={user.name} size={56} />}
        title={user.name}
        subtitle={`${ROLE_LABELS[user.role].label} · ${institution.name}`}
        onPress={() => router.push('/profile')}
      />
      <SectionHeader title="Reports" />
      <RowGroup>
        <LinkRow
          href="/issues"
          icon="warning"
          tone="amber"
          title="Issues"
          subtitle="Hazards and faults to fix"
        />
        <LinkRow
          href="/incidents"
          icon="bandage"
          tone="red"
          title="Incidents"
          subtitle="Injuries, spills and near misses"
        />
        {isManager(user) && (
          <LinkRow
            href="/overview"
            icon="stats-chart"
            title="Overview"
            subtitle="The state of safety on campus"
          />
        )}
      </RowGroup>
      {isManager(user) && (
        <>
          <SectionHeader title="Campus" />
          <RowGroup>
            <LinkRow
              href="/templates"
              icon="list"
              title="Templates"
              subtitle="Checklists for inspections"
            />
            <LinkRow
              href="/locations"
              icon="business"
              tone="blue"
              title="Locations"
              subtitle="Buildings and rooms"
            />
            {isAdmin(user) && (
              <LinkRow
                href="/users"
                icon="people"
                tone="green"
                title="Users"
                subtitle="Invitations and roles"
              />
            )}
          </RowGroup>
        </>
      )}
      <SectionHeader title="Account" />
      <RowGroup>
        <SyncRow />
        <LinkRow
          href="/profile"
          icon="person"
          title="Profile"
          subtitle="Your details and notifications"
        />
      </RowGroup>
    </ListScreen>
  );
}
