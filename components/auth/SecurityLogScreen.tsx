import { useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Choice, type Option } from '@/components/ui/Choice';
import type { IconName } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import type { Tone } from '@/constants/theme';
import type { SecurityEvent, SecurityEventType } from '@/domain/auth';
import { dayIn, formatDay, formatTime } from '@/domain/time';
import { useSecurityLog, type LogScope } from '@/hooks/account';
import { useMe } from '@/hooks/session';
import { useTimeZone } from '@/hooks/today';
import { SecurityPage } from './SecurityPage';

const LOOK: Record<SecurityEventType, { label: string; icon: IconName; tone: Tone }> = {
  signedIn: { label: 'Signed in', icon: 'log-in-outline', tone: 'success' },
  signInFailed: { label: 'Sign-in failed', icon: 'close-circle-outline', tone: 'danger' },
  signedOut: { label: 'Signed out', icon: 'log-out-outline', tone: 'neutral' },
  sessionRevoked: { label: 'Session ended', icon: 'remove-circle-outline', tone: 'warning' },
  tokenReused: { label: 'Session ended: its token was used twice', icon: 'warning-outline', tone: 'danger' },
  passkeyAdded: { label: 'Passkey added', icon: 'finger-print-outline', tone: 'accent' },
  passkeyRemoved: { label: 'Passkey removed', icon: 'finger-print-outline', tone: 'warning' },
  roleChanged: { label: 'Role changed', icon: 'swap-horizontal-outline', tone: 'messaging' },
  deactivated: { label: 'Deactivated', icon: 'ban-outline', tone: 'danger' },
  reactivated: { label: 'Reactivated', icon: 'refresh-outline', tone: 'success' },
  exported: { label: 'Exported', icon: 'download-outline', tone: 'teal' },
  accountDeleted: { label: 'Account deleted', icon: 'trash-outline', tone: 'danger' },
};

const SCOPES: Option<LogScope>[] = [
  { value: 'mine', label: 'My account' },
  { value: 'firm', label: 'Whole firm' },
];

function hintOf(event: SecurityEvent, scope: LogScope): string {
  const byAnother = event.byUserName && event.byUserId !== event.userId;
  const who = [scope === 'firm' && event.userName, event.detail, byAnother && `By ${event.byUserName}`];
  const where = [event.deviceName, event.clientAddress];
  return [who, where]
    .map((facts) => facts.filter(Boolean).join(' · '))
    .filter(Boolean)
    .join('\n');
}

function byDay(events: SecurityEvent[], zone: string): [string, SecurityEvent[]][] {
  const days = new Map<string, SecurityEvent[]>();
  for (const event of events) {
    const day = dayIn(zone, event.at);
    days.set(day, [...(days.get(day) ?? []), event]);
  }
  return [...days];
}

/** Never empty: it holds at least its reader's own sign-in. */
export function SecurityLogScreen(): ReactElement {
  const { role } = useMe();
  const zone = useTimeZone();
  const [scope, setScope] = useState<LogScope>('mine');
  const log = useSecurityLog(scope);
  return (
    <SecurityPage
      title="Security log"
      list={log}
      lead={
        role === 'dispatcher' && (
          <Choice label="Whose log" hideLabel options={SCOPES} value={scope} onChange={setScope} />
        )
      }
    >
      {(all) => (
        <>
          {byDay(all, zone).map(([day, events]) => (
            <Section key={day} title={formatDay(day)}>
              <Card padded={false}>
                {events.map((event) => (
                  <Row
                    key={event.id}
                    {...LOOK[event.type]}
                    hint={hintOf(event, scope)}
                    value={formatTime(event.at, zone)}
                  />
                ))}
              </Card>
            </Section>
          ))}
          {log.hasNextPage && (
            <Button
              label="Show older"
              variant="outline"
              onPress={() => log.fetchNextPage()}
              loading={log.isFetchingNextPage}
            />
          )}
        </>
      )}
    </SecurityPage>
  );
}
