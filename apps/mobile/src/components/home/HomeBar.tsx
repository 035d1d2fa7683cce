// Home's white bar: the logo, the campus, and the way to Profile.
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Avatar } from '@/components/ui/Avatar';
import { Logo } from '@/components/ui/Logo';
import { ScreenTitle } from '@/components/ui/ScreenTitle';
import { Touchable } from '@/components/ui/Touchable';
import { usePersonLabel } from '@/hooks/useNames';
import { useCurrentUser, useInstitution } from '@/hooks/useSession';
import { radii } from '@/theme/tokens';

export function HomeBar(): ReactElement {
  const name = usePersonLabel(useCurrentUser().id);
  const institution = useInstitution();
  return (
    <>
      <Logo />
      <ScreenTitle title="Campus Safety" subtitle={institution.name} variant="title" />
      <Touchable aria-label="Profile" onPress={() => router.push('/profile')} style={styles.avatar}>
        <Avatar name={name} />
      </Touchable>
    </>
  );
}

const styles = StyleSheet.create({ avatar: { borderRadius: radii.pill } });
