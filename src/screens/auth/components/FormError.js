import { useFormState } from 'react-hook-form';
import { FieldError } from '../../../components';

/** The form's error that concerns no single field, such as an unreachable server. */
export function FormError({ control }) {
  const { errors } = useFormState({ control });
  return errors.root ? <FieldError message={errors.root.message} /> : null;
}
