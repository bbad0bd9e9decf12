import { useController } from 'react-hook-form';
import { TextField } from './TextField';

/** Binds a react-hook-form field to any `input` that takes `value`, `onChange` and `error`. */
export function FormField({ control, name, rules, input: Input = TextField, ...inputProps }) {
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name, rules });
  return (
    <Input ref={ref} value={value} onChange={onChange} error={error?.message} {...inputProps} />
  );
}
