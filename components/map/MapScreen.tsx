import type { ReactElement } from 'react';
import { Header } from '@/components/ui/Header';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { LIMITS } from '@/domain/limits';
import { countOf } from '@/domain/text';
import { useOnline } from '@/hooks/network';
import { usePins } from '@/hooks/pins';
import { JobMap } from './JobMap';

export function MapScreen(): ReactElement {
  const { pins, loading, error, reload } = usePins();
  const online = useOnline();
  const isEmpty = pins.length === 0;

  function notice(): ReactElement | null {
    if (error && (online || isEmpty)) {
      const message = online ? error.message : 'None are saved on this device yet. Check your connection.';
      return (
        <Notice
          tone="warning"
          title="Couldn't load the pins"
          message={message}
          action={{ label: 'Try again', onPress: reload }}
        />
      );
    }
    if (loading || !isEmpty) return null;
    return (
      <Notice
        tone="neutral"
        icon="map"
        title="No pins yet"
        message="A job gets a pin when its address has a US ZIP code, or a town and state."
      />
    );
  }

  const count = `${pins.length >= LIMITS.mapPins ? 'The first ' : ''}${countOf(pins.length, 'job')}`;
  return (
    <Screen
      scroll={false}
      header={
        <Header
          title="Map"
          tone="map"
          subtitle={isEmpty && error ? undefined : isEmpty && loading ? 'Loading…' : count}
        />
      }
    >
      <JobMap jobs={pins} notice={notice()} />
    </Screen>
  );
}
