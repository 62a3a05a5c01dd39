import { useIsFocused } from 'expo-router';
import { useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Camera } from '@/components/camera/Camera';
import { WithJob } from '@/components/jobs/WithJob';
import { LocationStatus } from '@/components/location/LocationStatus';
import { Decoder } from '@/components/scanner/Decoder';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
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
  const [begun, setBegun] = useState(false);
  const offered = begun || (!gone && !refusalOf(me, job, 'scan'));
  return (
    <Screen scroll={!offered} header={<Header title="Scan document" subtitle={job.recipientName} back={jobPage} />}>
      {offered ? (
        <ScanCamera job={job} onBegin={() => setBegun(true)} onDone={leave} />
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

interface CameraProps {
  job: JobDetail;
  onBegin: () => void;
  onDone: () => void;
}

function ScanCamera({ job, onBegin, onDone }: CameraProps): ReactElement {
  const styles = useStyles();
  const decoder = useRef<{ read: ReadCodes }>(null);
  const capture = useCapture(job);
  const scanner = useScanner(capture, job.expectedBarcode, (uri) => decoder.current?.read(uri) ?? Promise.resolve([]));
  const { showing } = scanner;
  const retry = (showing === 'noCode' || showing === 'readerFailed') && RETRIES[showing];
  const aim = job.expectedBarcode ? `Expecting ${job.expectedBarcode}` : 'Point at the barcode';

  function onShutter(): void {
    onBegin();
    scanner.onShutter();
  }

  return (
    <View style={styles.page}>
      <Decoder ref={decoder} />
      {useIsFocused() && (
        <Camera shutterLabel="Scan" onShutter={onShutter} onShot={scanner.onShot}>
          <View style={styles.overlay}>
            <LocationStatus capture={capture} compact />
          </View>
          <View role="status" style={[styles.hint, retry && styles.retry]}>
            {retry && (
              <Text weight="semiBold" color="warning" center>
                {retry.title}
              </Text>
            )}
            <Text variant="meta" color={retry ? 'body' : 'onColor'} center numberOfLines={retry ? undefined : 2}>
              {retry ? retry.message : aim}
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
  overlay: { flex: 1, zIndex: 1, width: '100%', maxWidth: 480, alignSelf: 'center', padding: space.lg },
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
  retry: { backgroundColor: t.tint('warning').fill },
}));
