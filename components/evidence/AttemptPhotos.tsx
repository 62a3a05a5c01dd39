import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { space } from '@/constants/theme';
import type { JobDetail } from '@/domain/job';
import type { Capture } from '@/hooks/capture';
import { useAttemptPhotos } from '@/hooks/evidence';
import { outsideTray, useEvidenceTray } from '@/hooks/evidenceTray';
import { EvidenceCamera } from './EvidenceCamera';
import { EvidenceGrid } from './EvidenceGrid';
import { TrayItems } from './TrayItems';

interface Props {
  job: JobDetail;
  /** The id that the attempt will be saved with. If it never is, the photos stay as the job's evidence. */
  attemptId: string;
  capture: Capture;
}

export function AttemptPhotos({ job, attemptId, capture }: Props): ReactElement {
  const tray = useEvidenceTray(job.id, capture, attemptId);
  const photos = useAttemptPhotos(job, attemptId);
  const earlier = outsideTray(tray, photos);
  const [shooting, setShooting] = useState(false);
  return (
    <View style={styles.photos}>
      <View style={styles.sources}>
        <Button
          label={photos.length > 0 ? 'Take another photo' : 'Take photo'}
          icon="camera-outline"
          variant="outline"
          onPress={() => setShooting(true)}
          style={styles.camera}
        />
        <IconButton
          icon="images-outline"
          label="Add from library"
          onPress={() => void tray.pick('library')}
          style={styles.library}
        />
      </View>
      <TrayItems tray={tray} items={photos} />
      {earlier.length > 0 && <EvidenceGrid jobId={job.id} items={earlier} />}
      {shooting && (
        <EvidenceCamera single tray={tray} capture={capture} items={photos} onClose={() => setShooting(false)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  photos: { gap: space.md },
  sources: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  camera: { flex: 1 },
  library: { width: 52, height: 52 },
});
