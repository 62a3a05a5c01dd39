import { useState, type ReactElement } from 'react';
import { Chip } from '@/components/ui/Chip';
import { Choice, type Option } from '@/components/ui/Choice';
import { Sheet } from '@/components/ui/Sheet';

interface Props<Value> {
  name: string;
  /** The option that turns the filter off. */
  anyLabel: string;
  options: Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value | undefined) => void;
}

/** A filter with too many options for the bar, which opens them in a sheet. */
export function FilterChip<Value extends string>(props: Props<Value>): ReactElement {
  const { name, anyLabel, options, value, onChange } = props;
  const [open, setOpen] = useState(false);
  const chosen = options.find((option) => option.value === value);
  return (
    <>
      <Chip
        label={chosen ? `${name}: ${chosen.label}` : name}
        selected={Boolean(value)}
        onPress={() => setOpen(true)}
      />
      <Sheet visible={open} title={`Filter by ${name.toLowerCase()}`} onClose={() => setOpen(false)}>
        <Choice<Value | ''>
          label={name}
          hideLabel
          layout="list"
          options={[{ value: '', label: anyLabel, icon: 'albums-outline' }, ...options]}
          value={value ?? ''}
          onChange={(picked) => {
            setOpen(false);
            onChange(picked || undefined);
          }}
        />
      </Sheet>
    </>
  );
}
