import { useIsFocused } from 'expo-router';
import { useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Camera } from '@/components/camera/Camera';
import { WithJob } from '@/components/jobs/WithJob';
import { LocationStatus } from '@/components/location/LocationStatus';
import { Decoder } from '@/components/scanner/Decoder';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { radius, space, TOUCH } from '@/constants/theme';
import type { JobDetail } from '@/domain/job';
import { refusalOf } from '@/domain/jobRules';
import { useCapture } from '@/hooks/capture';
import { useGoBack } from '@/hooks/layout';
import { useScanner, type ReadCodes } from '@/hooks/scanner';
import { useMe } from '@/hooks/session';
import { makeStyles } from '@/hooks/theme';
import { ReadingDialog } from './ReadingDialog';

const RETRIES = {
  noCode: { title: 'No barcode found', message: 'Move closer, hold still, and try again.' },
  readerFailed: {
    title: 'The photo could not be read',
    message: 'Try again. If it goes on, close the app and open it again.',
  },
};

export function ScanScreen(): ReactElement {
  return (
    <WithJob title="Scan document" stay>
      {(job, gone) => <ScanPage job={job} gone={gone} />}
    </WithJob>
  );
}

function ScanPage({ job, gone }: { job: JobDetail; gone: boolean }): ReactElement {
  const me = useMe();
  const jobPage = `/jobs/${job.id}` as const;
  const leave = useGoBack(jobPage);
  // A scan under way when the job closes is finished, and arrives late.
  const [offered] = useState(!gone && !refusalOf(me, job, 'scan'));
  return (
    <Screen scroll={!offered} header={<Header title="Scan document" subtitle={job.recipientName} back={jobPage} />}>
      {offered ? (
        <ScanCamera job={job} onDone={leave} />
      ) : (
        <EmptyState
          icon="lock-closed"
          title="No more scans"
          message="This job is closed, or is no longer yours."
          action={{ label: 'Back to the job', onPress: leave }}
        />
      )}
    </Screen>
  );
}

function ScanCamera({ job, onDone }: { job: JobDetail; onDone: () => void }): ReactElement {
  const styles = useStyles();
  const decoder = useRef<{ read: ReadCodes }>(null);
  const capture = useCapture(job);
  const scanner = useScanner(capture, job.expectedBarcode, (uri) => decoder.current?.read(uri) ?? Promise.resolve([]));
  const { showing } = scanner;
  return (
    <View style={styles.page}>
      <Decoder ref={decoder} />
      {useIsFocused() && (
        <Camera shutterLabel="Scan" onShutter={scanner.onShutter} onShot={scanner.onShot}>
          <View style={styles.overlay}>
            <LocationStatus capture={capture} compact />
            {(showing === 'noCode' || showing === 'readerFailed') && <Notice tone="warning" {...RETRIES[showing]} />}
          </View>
          <View style={styles.hint}>
            <Text variant="meta" color="onColor" center numberOfLines={2}>
              {job.expectedBarcode ? `Expecting ${job.expectedBarcode}` : 'Point at the barcode'}
            </Text>
          </View>
        </Camera>
      )}
      <ReadingDialog scanner={scanner} onDone={onDone} />
    </View>
  );
}

const useStyles = makeStyles((t) => ({
  page: { flex: 1, marginTop: -radius.header, paddingTop: radius.header, backgroundColor: t.colors.black },
  overlay: { flex: 1, width: '100%', maxWidth: 480, alignSelf: 'center', gap: space.sm, padding: space.lg },
  hint: {
    alignSelf: 'center',
    marginBottom: space.section,
    // Clear of the torch.
    marginHorizontal: TOUCH + space.section,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.input,
    backgroundColor: t.colors.scrim,
  },
}));
