// Home's white bar: the logo, the campus, the state of syncing, and the way to Profile.
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { SyncPill } from '@/components/sync/SyncPill';
import { Avatar } from '@/components/ui/Avatar';
import { Logo } from '@/components/ui/Logo';
import { ScreenTitle } from '@/components/ui/ScreenTitle';
import { Touchable } from '@/components/ui/Touchable';
import { usePersonLabel } from '@/hooks/useNames';
import { useCurrentUser, useInstitution } from '@/hooks/useSession';
import { roomForText } from '@/theme/large-text';
import { radii } from '@/theme/tokens';

const FULL_BAR_WIDTH = 340;

export function HomeBar(): ReactElement {
  const name = usePersonLabel(useCurrentUser().id);
  const institution = useInstitution();
  const hasRoomForName = useWindowDimensions().width >= roomForText(FULL_BAR_WIDTH);
  return (
    <>
      {hasRoomForName ? (
        <>
          <Logo />
          <ScreenTitle title="Campus Safety" subtitle={institution.name} variant="title" />
        </>
      ) : (
        <ScreenTitle title="Home" variant="title" />
      )}
      <SyncPill />
      <Touchable aria-label="Profile" onPress={() => router.push('/profile')} style={styles.avatar}>
        <Avatar name={name} />
      </Touchable>
    </>
  );
}

const styles = StyleSheet.create({ avatar: { borderRadius: radii.pill } });
