import { Tabs } from 'expo-router';
import type { ReactElement } from 'react';
import { useIsKeyboardUp } from '@/hooks/cramped';
import { UnderDockContext, useIsWide } from '@/hooks/layout';
import { useTheme } from '@/hooks/theme';
import { signedIn } from './signedIn';

const Dock = signedIn('Dock');

export function TabPages(): ReactElement {
  const wide = useIsWide();
  const typing = useIsKeyboardUp();
  const { colors } = useTheme();
  return (
    <UnderDockContext value>
      <Tabs
        backBehavior="history"
        tabBar={() => (wide || typing ? null : <Dock />)}
        screenOptions={{ headerShown: false, sceneStyle: { backgroundColor: colors.page } }}
      />
    </UnderDockContext>
  );
}
