import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useRef, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { ChangeFailure } from '@/components/jobs/ChangeFailure';
import { NotOffered } from '@/components/jobs/NotOffered';
import { WithJob } from '@/components/jobs/WithJob';
import { MapView, type MapHandle, type MapPin } from '@/components/map/MapView';
import { Button } from '@/components/ui/Button';
import { Choice, type Option } from '@/components/ui/Choice';
import { Fact } from '@/components/ui/Fact';
import { FormField } from '@/components/ui/FormField';
import { Header } from '@/components/ui/Header';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { radius } from '@/constants/theme';
import { CAPTURE_LABELS } from '@/domain/captureFacts';
import { pinForm, typedPoint } from '@/domain/coordinates';
import { formatAccuracy } from '@/domain/flags';
import { distanceM, exactPinOf, formatPoint, pointOf, type Point } from '@/domain/geo';
import type { JobDetail } from '@/domain/job';
import { refusalOf } from '@/domain/jobRules';
import { formatMoment } from '@/domain/time';
import { useGoBack } from '@/hooks/layout';
import { localDistance } from '@/hooks/location';
import { useOnline } from '@/hooks/network';
import { usePlacePin } from '@/hooks/pin';
import { useMe } from '@/hooks/session';
import { makeStyles } from '@/hooks/theme';
import { useTimeZone } from '@/hooks/today';
import { pinCandidates } from '@/utils/pin';
import { CAPTURE_ICONS } from './captureIcons';

/** Further than a ZIP or a town reaches: more likely a lost minus sign than a door. */
const SUSPECT_MOVE_M = 50_000;

export function PinScreen(): ReactElement {
  return <WithJob title="Place pin">{(job) => <PinForm job={job} />}</WithJob>;
}

function pinsOf(job: JobDetail, chosen: Point | undefined): MapPin[] {
  const present = pointOf(job);
  if (chosen) return [{ ...chosen, id: 'door', label: 'The door', tone: 'success' }];
  return present ? [{ ...present, id: 'present', label: 'The present pin', approximate: !exactPinOf(job) }] : [];
}

function optionsOf(job: JobDetail, zone: string): Option<string>[] {
  return pinCandidates(job).map(({ kind, capture, text }) => ({
    value: text,
    label: `${CAPTURE_LABELS[kind]}, ${formatMoment(capture.at, zone)}`,
    hint: `${capture.byName} · ${formatAccuracy(capture.accuracyM!)}`,
    icon: CAPTURE_ICONS[kind],
  }));
}

function PinForm({ job }: { job: JobDetail }): ReactElement {
  const styles = useStyles();
  const online = useOnline();
  const options = optionsOf(job, useTimeZone());
  const refusal = refusalOf(useMe(), job, 'placePin');
  const goBack = useGoBack(`/jobs/${job.id}`);
  const place = usePlacePin(job);
  const map = useRef<MapHandle>(null);
  const [present, exact] = [pointOf(job), exactPinOf(job)];
  const { control, handleSubmit, setValue } = useForm({
    resolver: standardSchemaResolver(pinForm),
    defaultValues: { point: exact ? formatPoint(exact) : '' },
  });
  const typed = useWatch({ control, name: 'point' });
  const chosen = typedPoint.safeParse(typed).data;
  const movedM = chosen && present ? distanceM(chosen, present) : 0;
  const choose = (text: string): void => setValue('point', text, { shouldValidate: true });
  const save = handleSubmit(({ point }) => !place.isPending && place.mutate(point, { onSuccess: goBack }));

  const header = <Header title="Place pin" subtitle={job.recipientName} tone="map" back={`/jobs/${job.id}`} />;
  if (refusal) {
    const message = 'A dispatcher or the assignee can place the pin, while the job is open.';
    return <NotOffered title="Place pin" job={job} message={message} />;
  }
  const footer = (
    <>
      <ChangeFailure error={place.error} />
      <Button
        label={online ? 'Save pin' : 'Connect to save'}
        icon="pin"
        onPress={save}
        loading={place.isPending}
        disabled={!online}
      />
    </>
  );
  return (
    <Screen header={header} footer={footer}>
      <Fact icon="home-outline" label="Service address" value={job.address} />
      <MapView
        ref={map}
        label="Map. Tap the door to place the pin."
        pins={pinsOf(job, chosen)}
        onPlace={(point) => choose(formatPoint(point))}
        style={styles.map}
      />
      <FormField
        control={control}
        name="point"
        label="Coordinates"
        icon="navigate-outline"
        placeholder="Latitude, longitude"
        hint="This map has no street detail. To be exact, paste the door’s coordinates or link from a maps app."
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="done"
        onSubmitEditing={() => save()}
      />
      {movedM > SUSPECT_MOVE_M && (
        <Notice
          tone="warning"
          title={`${localDistance(movedM)} from the present pin`}
          message="Latitude comes first, and a longitude in the Americas has a minus sign."
        />
      )}
      {options.length > 0 && (
        <Choice
          label="Or use a position recorded on this job"
          hint="That capture’s distance from the address will then be nil, and prove nothing."
          layout="list"
          options={options}
          value={typed}
          onChange={(text) => {
            choose(text);
            map.current?.show([typedPoint.parse(text)]);
          }}
        />
      )}
    </Screen>
  );
}

const useStyles = makeStyles((t) => ({
  map: { flexGrow: 0, height: 260, borderWidth: 1, borderRadius: radius.card, borderColor: t.colors.edge },
}));
