import { Redirect } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { Header } from '@/components/ui/Header';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Skeleton } from '@/components/ui/Skeleton';
import { canManage, type Member } from '@/domain/team';
import { countOf } from '@/domain/text';
import { ROLE_LABELS, ROLES } from '@/domain/vocabulary';
import { useOnline } from '@/hooks/network';
import { useInvites, useMembers } from '@/hooks/people';
import { useMe } from '@/hooks/session';
import { placementText } from '@/utils/team';
import { InviteRow } from './InviteRow';
import { InviteSheet } from './InviteSheet';
import { MemberSheet } from './MemberSheet';

function groupsOf(members: Member[]): { title: string; people: Member[] }[] {
  return [
    ...ROLES.map((role) => ({
      title: `${ROLE_LABELS[role]}s`,
      people: members.filter((member) => member.active && member.role === role),
    })),
    { title: 'Deactivated', people: members.filter(({ active }) => !active) },
  ].filter(({ people }) => people.length > 0);
}

export function TeamScreen(): ReactElement {
  const me = useMe();
  const online = useOnline();
  const queries = [useMembers(), useInvites()] as const;
  const [{ data: members, error }, { data: invites = [], error: invitesError }] = queries;
  const [inviting, setInviting] = useState(false);
  const [openId, setOpenId] = useState<string | null>(null);
  if (me.role === 'subServer') return <Redirect href="/settings" />;

  const wholeTeam = me.role === 'dispatcher';
  const reload = (): void => queries.forEach(({ refetch }) => void refetch());
  const header = <Header title={wholeTeam ? 'Team and roles' : 'Sub-servers'} tone="settings" back="/settings" />;
  if (!members) {
    return <Screen header={header}>{error ? <ErrorState error={error} onRetry={reload} /> : <Skeleton />}</Screen>;
  }

  const groups = groupsOf(members.filter((member) => canManage(me, member)));
  const opened = members.find(({ id }) => id === openId);
  const hintFor = (member: Member): string => {
    const placed = wholeTeam && (member.role === 'subServer' || !member.active) && placementText(member, members);
    const works = member.openJobs > 0 || (member.active && member.role !== 'dispatcher');
    const standing = [placed, works && countOf(member.openJobs, 'open job')].filter(Boolean).join(' · ');
    return `${member.email}\n${standing}`.trim();
  };
  const invite = (
    <Button
      label={wholeTeam ? 'Invite someone' : 'Invite a sub-server'}
      icon="person-add"
      disabled={!online}
      onPress={() => setInviting(true)}
    />
  );

  return (
    <Screen header={header} footer={invite} onRefresh={reload}>
      {!online && <Notice tone="warning" icon="cloud-offline" message="Changing the team needs a connection." />}
      {online && invitesError && (
        <Notice tone="danger" title="Couldn't load the invites" action={{ label: 'Try again', onPress: reload }} />
      )}
      {invites.length > 0 && (
        <Section title="Open invites">
          <Card padded={false}>
            {invites.map((open) => (
              <InviteRow key={open.id} invite={open} members={members} />
            ))}
          </Card>
        </Section>
      )}
      {groups.map(({ title, people }) => (
        <Section key={title} title={title}>
          <Card padded={false}>
            {people.map((member) => (
              <Row
                key={member.id}
                label={member.id === me.id ? `${member.displayName} (you)` : member.displayName}
                hint={hintFor(member)}
                left={<Avatar name={member.displayName} size={44} />}
                onPress={() => setOpenId(member.id)}
              />
            ))}
          </Card>
        </Section>
      ))}
      {invites.length === 0 && !members.some((member) => member.id !== me.id && canManage(me, member)) && (
        <EmptyState
          icon="people"
          title={wholeTeam ? 'Just you so far' : 'No sub-servers yet'}
          message={`Invite ${wholeTeam ? 'your servers' : 'someone'} by e-mail, and you can assign jobs to them.`}
        />
      )}
      <InviteSheet key={me.role} members={members} visible={inviting} onClose={() => setInviting(false)} />
      {opened && <MemberSheet key={opened.id} member={opened} members={members} onClosed={() => setOpenId(null)} />}
    </Screen>
  );
}
