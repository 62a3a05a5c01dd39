import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { Input } from '@/components/ui/Input';
import { STATUS_LOOK } from '@/constants/status';
import { space } from '@/constants/theme';
import { LIMITS } from '@/domain/limits';
import { canManage } from '@/domain/team';
import { countOf } from '@/domain/text';
import { nameOf, STATUSES } from '@/domain/vocabulary';
import { clearJobFilters, setJobFilters, useJobFilters } from '@/hooks/jobList';
import { useMembers } from '@/hooks/people';
import { useMe } from '@/hooks/session';
import { FilterChip } from './FilterChip';

const STATUS_OPTIONS = STATUSES.map((value) => ({
  value,
  label: STATUS_LOOK[value].label,
  icon: STATUS_LOOK[value].icon,
}));
const DUE_OPTIONS = [
  { value: 'today', label: 'Due today' },
  { value: 'overdue', label: 'Overdue' },
] as const;

/** `children` are the buttons beside the search field. */
export function JobFilterBar({ children }: { children: ReactNode }): ReactElement {
  const filters = useJobFilters();
  const { role } = useMe();
  return (
    <>
      <View style={styles.line}>
        <View style={styles.search}>
          <Input
            label="Search jobs"
            hideLabel
            icon="search"
            placeholder="Search"
            value={filters.q ?? ''}
            onChangeText={(q) => setJobFilters({ q })}
            maxLength={LIMITS.nameChars}
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="search"
          />
        </View>
        {children}
      </View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.scroller}
        contentContainerStyle={styles.chips}
      >
        <FilterChip
          name="Status"
          anyLabel="Any status"
          options={STATUS_OPTIONS}
          value={filters.status}
          onChange={(status) => setJobFilters({ status })}
        />
        {role !== 'subServer' && <AssigneeFilter value={filters.assigneeId} />}
        {DUE_OPTIONS.map(({ value, label }) => (
          <Chip
            key={value}
            role="checkbox"
            label={label}
            selected={filters.due === value}
            onPress={() => setJobFilters({ due: filters.due === value ? undefined : value })}
          />
        ))}
        {Object.values(filters).some(Boolean) && <Chip label="Reset" icon="close" onPress={clearJobFilters} />}
      </ScrollView>
    </>
  );
}

function AssigneeFilter({ value }: { value: string | undefined }): ReactElement | null {
  const me = useMe();
  const options = (useMembers().data ?? [])
    .filter((member) => member.id === me.id || canManage(me, member))
    .filter((member) => member.role !== 'dispatcher' || member.openJobs > 0)
    .map((member) => ({
      value: member.id,
      label: nameOf(member),
      hint: countOf(member.openJobs, 'open job'),
      icon: 'person-outline' as const,
    }));
  if (options.every((option) => option.value === me.id)) return null;
  return (
    <FilterChip
      name="Assignee"
      anyLabel="Anyone"
      options={options}
      value={value}
      onChange={(assigneeId) => setJobFilters({ assigneeId })}
    />
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  search: { flex: 1 },
  scroller: { flexGrow: 0, marginHorizontal: -space.gutter },
  chips: { gap: space.xs + 2, paddingHorizontal: space.gutter },
});
