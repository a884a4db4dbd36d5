import { useController, type Control, type FieldPathByValue, type FieldValues } from 'react-hook-form';
import { useT } from '@/hooks/useT';
import type { MessageKey } from '@/locales';
import { Field, type FieldProps } from './Field';

interface FormFieldProps<Values extends FieldValues, Output> extends Omit<FieldProps, 'value'> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
}

/** A Field in a react-hook-form whose schema gives message keys as its errors: see utils/validation. */
export function FormField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormFieldProps<Values, Output>) {
  const t = useT();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  const message = error?.message && t(error.message as MessageKey, { limit: props.limit ?? '' });
  return <Field ref={ref} value={value} onChangeText={onChange} onBlur={onBlur} error={message} {...props} />;
}
