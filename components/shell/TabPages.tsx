import { Tabs } from 'expo-router';
import type { ReactElement } from 'react';
import { UnderDockContext, useIsWide } from '@/hooks/layout';
import { useTheme } from '@/hooks/theme';
import { signedIn } from './signedIn';

const Dock = signedIn('Dock');

export function TabPages(): ReactElement {
  const wide = useIsWide();
  const { colors } = useTheme();
  return (
    <UnderDockContext value>
      <Tabs
        backBehavior="history"
        tabBar={() => (wide ? null : <Dock />)}
        screenOptions={{ headerShown: false, sceneStyle: { backgroundColor: colors.page } }}
      />
    </UnderDockContext>
  );
}
