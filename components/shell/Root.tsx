import { Poppins_400Regular } from '@expo-google-fonts/poppins/400Regular';
import { Poppins_500Medium } from '@expo-google-fonts/poppins/500Medium';
import { Poppins_600SemiBold } from '@expo-google-fonts/poppins/600SemiBold';
import { Poppins_700Bold } from '@expo-google-fonts/poppins/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect, type ReactElement } from 'react';
import { CacheProvider } from '@/components/outbox/CacheProvider';
import { useAdmittedArea } from '@/hooks/guard';
import { ThemeContext, useChosenTheme } from '@/hooks/theme';
import { Workspace } from './Workspace';

const FONTS = { Poppins_400Regular, Poppins_500Medium, Poppins_600SemiBold, Poppins_700Bold, ...Ionicons.font };

void preventAutoHideAsync();

export function Root(): ReactElement | null {
  const [fontsLoaded, fontError] = useFonts(FONTS);
  const theme = useChosenTheme();
  const area = useAdmittedArea();
  const ready = Boolean((fontsLoaded || fontError) && theme && area);
  useEffect(() => void (ready && hide()), [ready]);

  if (!ready || !theme) return null;
  return (
    <ThemeContext value={theme}>
      <CacheProvider>
        <Workspace />
      </CacheProvider>
    </ThemeContext>
  );
}
