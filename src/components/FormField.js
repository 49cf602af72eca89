import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

/**
 * Connects a field `component` to react-hook-form. A schema's error message is a key of
 * locales/en/validation.json.
 */
export function FormField({ control, name, rules, component: Field, ...props }) {
  const { t } = useTranslation('validation');
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name, rules });

  return (
    <Field
      ref={ref}
      value={value}
      onChange={onChange}
      onBlur={onBlur}
      error={error && t(error.message)}
      {...props}
    />
  );
}
