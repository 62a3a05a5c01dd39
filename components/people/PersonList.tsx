import { useState, type ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { Input } from '@/components/ui/Input';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import type { Member } from '@/domain/team';
import { searchWords } from '@/domain/text';
import { nameOf, ROLE_LABELS } from '@/domain/vocabulary';

const SEARCH_FROM = 8;

interface Props {
  people: Member[];
  /** What to show with a name. By default, the role. */
  describe?: (person: Member) => { hint: string; value?: string };
  /** The person just chosen, while that choice is being sent. */
  busyId?: string;
  onChoose: (userId: string) => void;
}

/** People to choose one of, with a search once they are many. */
export function PersonList({ people, describe, busyId, onChoose }: Props): ReactElement {
  const [search, setSearch] = useState('');
  const sought = searchWords(search);
  const found = people.filter((person) => sought.every((word) => searchWords(nameOf(person)).join(' ').includes(word)));
  return (
    <>
      {people.length >= SEARCH_FROM && (
        <Input
          label="Find a person"
          hideLabel
          placeholder="Find a person"
          icon="search"
          value={search}
          onChangeText={setSearch}
        />
      )}
      {found.length === 0 && sought.length > 0 && (
        <Text color="muted" center>
          Nobody has that name.
        </Text>
      )}
      {found.length > 0 && (
        <Card padded={false}>
          {found.map((person) => (
            <Row
              key={person.id}
              left={<Avatar name={nameOf(person)} size={40} round />}
              label={nameOf(person)}
              hint={ROLE_LABELS[person.role!]}
              {...describe?.(person)}
              right={busyId === person.id && <ActivityIndicator aria-hidden />}
              disabled={Boolean(busyId)}
              onPress={() => onChoose(person.id)}
            />
          ))}
        </Card>
      )}
    </>
  );
}
