// What the whole app stands in: gestures, safe areas, the theme, the icon font, dialog and toast.
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { FeedbackHost } from '@/components/ui/FeedbackHost';
import { useAppCache } from '@/hooks/useAppCache';
import { hideSuccessToast } from '@/store/feedback.store';
import { paperSettings, paperTheme } from '@/theme/paper';
import { colors } from '@/theme/tokens';
import { GestureRoot } from './GestureRoot';

/** Hears of every touch, and takes none. */
function noteTouch(): boolean {
  hideSuccessToast();
  return false;
}

export function AppProviders({ children }: { children: ReactNode }): ReactElement {
  // Nothing waits for the font: each icon appears when it has loaded.
  useFonts(Ionicons.font);
  useAppCache();
  return (
    <GestureRoot style={styles.root} onStartShouldSetResponderCapture={noteTouch}>
      <SafeAreaProvider>
        <PaperProvider theme={paperTheme} settings={paperSettings}>
          <StatusBar style="dark" />
          {children}
          <FeedbackHost />
        </PaperProvider>
      </SafeAreaProvider>
    </GestureRoot>
  );
}

const styles = StyleSheet.create({ root: { flex: 1, backgroundColor: colors.page } });
