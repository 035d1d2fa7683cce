// A person's avatar, name and role, at the top of their page.
import type { User } from '@campus-safety/domain';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { UserBadges } from '@/components/users/UserBadges';

export function PersonCard({ user }: { user: User }): ReactElement {
  return (
    <Card style={styles.card}>
      <Avatar name={user.name} size={72} muted={!user.active} />
      <Text variant="title" heading={2} centered style={styles.name}>
        {user.name}
      </Text>
      <Row gap="xs">
        <UserBadges user={user} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { alignItems: 'center' }, name: { maxWidth: '100%' } });
