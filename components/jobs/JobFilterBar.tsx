import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { Input } from '@/components/ui/Input';
import { STATUS_LOOK } from '@/constants/status';
import { space } from '@/constants/theme';
import { LIMITS } from '@/domain/limits';
import { STATUSES } from '@/domain/vocabulary';
import { clearJobFilters, setJobFilters, useJobFilters } from '@/hooks/jobList';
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

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  search: { flex: 1 },
  scroller: { flexGrow: 0, marginHorizontal: -space.gutter },
  chips: { gap: space.xs + 2, paddingHorizontal: space.gutter },
});
