import { Stack } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { areaOf, useAdmittedArea, useGuard } from '@/hooks/guard';
import { useIsWide } from '@/hooks/layout';
import { useSession } from '@/hooks/session';
import { makeStyles } from '@/hooks/theme';
import { Banners } from './Banners';
import { signedIn } from './signedIn';
import { StatusStrips } from './StatusStrips';

const Rail = signedIn('Rail');
const ListPane = signedIn('ListPane');
const MemberServices = signedIn('MemberServices');

/** Shows nothing of a page to someone who is not admitted to it, and nothing of one user's page to the next. */
function Admission({ route, children }: { route: string; children: ReactNode }): ReactElement | null {
  const styles = useStyles();
  const admitted = useAdmittedArea();
  const { user } = useSession();
  if (areaOf(route) !== admitted) return null;
  return (
    <View key={user?.id} style={styles.page}>
      {children}
    </View>
  );
}

/** Its own component, so that a change of page does not draw the whole workspace again. */
function Guard(): null {
  useGuard();
  return null;
}

export function Workspace(): ReactElement {
  const styles = useStyles();
  const working = useAdmittedArea() === 'work';
  const office = useIsWide() && working;
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      <StatusStrips>
        <View style={styles.panes}>
          {office && <Rail />}
          {office && <ListPane />}
          <View role="main" style={styles.main}>
            <Stack
              screenOptions={{ headerShown: false, contentStyle: styles.page }}
              screenLayout={({ route, children }) => <Admission route={route.name}>{children}</Admission>}
            />
          </View>
        </View>
      </StatusStrips>
      <Guard />
      {working && <MemberServices />}
      <Banners />
    </KeyboardAvoidingView>
  );
}

const useStyles = makeStyles((t) => ({
  page: { flex: 1, backgroundColor: t.colors.page },
  panes: { flex: 1, flexDirection: 'row' },
  main: { flex: 1 },
}));
