import { useState, type ReactElement } from 'react';
import { Dialog } from '@/components/ui/Dialog';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { showBanner } from '@/hooks/banner';
import { useOwnPosition } from '@/hooks/location';
import type { Fix } from '@/services/location/search';
import { problemOf } from './problems';

const WHY_LOCATE =
  'Your position is read once, to show where you are and how far each job is. It stays on this device.';

type OnLocated = (fix: Fix) => void;

function useLocate(onLocated?: OnLocated): () => void {
  const { locateMe } = useOwnPosition();
  return () =>
    void locateMe().then(({ state, permission }) => {
      if (state.phase === 'fixed') onLocated?.(state.fix);
      if (state.phase !== 'failed') return;
      const { title, message, settings } = problemOf(state.cause, permission);
      showBanner({ title, detail: message, tone: 'warning', onPress: settings?.onPress });
    });
}

export function LocateMeButton(props: { variant?: 'glass' | 'tinted'; onLocated?: OnLocated }): ReactElement {
  const { permission, locating } = useOwnPosition();
  const locate = useLocate(props.onLocated);
  const [explaining, setExplaining] = useState(false);
  return (
    <>
      <IconButton
        icon="locate"
        label="Locate me"
        variant={props.variant}
        disabled={locating}
        onPress={permission === 'undetermined' ? () => setExplaining(true) : locate}
      />
      <Dialog
        visible={explaining}
        icon="location"
        title="Show where you are?"
        message={WHY_LOCATE}
        confirmLabel="Continue"
        cancelLabel="Not now"
        onCancel={() => setExplaining(false)}
        onConfirm={() => {
          setExplaining(false);
          locate();
        }}
      />
    </>
  );
}

/** Invites the user to enable location, until it is allowed. */
export function LocationBanner({ onLocated }: { onLocated?: OnLocated }): ReactElement | null {
  const { permission } = useOwnPosition();
  const locate = useLocate(onLocated);
  if (permission !== 'undetermined' && permission !== 'denied' && permission !== 'blocked') return null;
  const blocked = permission === 'blocked' ? problemOf('denied', permission) : null;
  return (
    <Notice
      icon="location"
      title="Enable location to see where you are"
      message={blocked?.message ?? WHY_LOCATE}
      action={blocked ? blocked.settings : { label: 'Enable location', onPress: locate }}
    />
  );
}

export function DistanceNote(): ReactElement | null {
  const { age } = useOwnPosition();
  return age ? <Text variant="meta">Distances from where you were {age}</Text> : null;
}
