import { Poppins_400Regular } from '@expo-google-fonts/poppins/400Regular';
import { Poppins_500Medium } from '@expo-google-fonts/poppins/500Medium';
import { Poppins_600SemiBold } from '@expo-google-fonts/poppins/600SemiBold';
import { Poppins_700Bold } from '@expo-google-fonts/poppins/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect, useState, type ReactElement } from 'react';
import { CacheProvider } from '@/components/outbox/CacheProvider';
import { useAdmittedArea } from '@/hooks/guard';
import { useSession } from '@/hooks/session';
import { ThemeContext, useChosenTheme } from '@/hooks/theme';
import { signedIn } from './signedIn';
import { Workspace } from './Workspace';

const FONTS = { Poppins_400Regular, Poppins_500Medium, Poppins_600SemiBold, Poppins_700Bold, ...Ionicons.font };

const OutboxRuntime = signedIn('OutboxRuntime');

void preventAutoHideAsync();

/** The queue starts with the first user and stays, since it also has work to do when they leave. */
function Sending(): ReactElement | null {
  const { user, lapsed } = useSession();
  const [needed, setNeeded] = useState(false);
  if (!needed && (user || lapsed)) setNeeded(true);
  return needed ? <OutboxRuntime /> : null;
}

export function Root(): ReactElement {
  const [fontsLoaded, fontError] = useFonts(FONTS);
  const theme = useChosenTheme();
  const area = useAdmittedArea();
  const ready = Boolean((fontsLoaded || fontError) && theme && area);
  useEffect(() => void (ready && hide()), [ready]);

  return (
    <CacheProvider>
      <Sending />
      {ready && theme && (
        <ThemeContext value={theme}>
          <Workspace />
        </ThemeContext>
      )}
    </CacheProvider>
  );
}
