import type { ReactElement } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { Input, type InputProps } from './Input';

interface Props<Values extends FieldValues, Parsed> extends InputProps {
  control: Control<Values, unknown, Parsed>;
  name: FieldPath<Values>;
}

/** An Input bound to a react-hook-form field. */
export function FormField<Values extends FieldValues, Parsed = Values>({
  control,
  name,
  error,
  ...rest
}: Props<Values, Parsed>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <Input
      {...rest}
      ref={ref}
      value={value ?? ''}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message ?? error}
    />
  );
}
