import type { FieldProps } from './Field';

export interface DateFieldProps extends FieldProps {
  /** YYYY-MM-DD, or empty. */
  value: string;
  onChange: (date: string) => void;
  onSubmitEditing?: () => void;
}
