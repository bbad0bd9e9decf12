import { useTranslation } from 'react-i18next';
import { IconButton } from '../IconButton';
import { TextField } from './TextField';

export function SearchField({ placeholder, value, onChange, ...props }) {
  const { t } = useTranslation();
  const clearButton = (
    <IconButton
      icon="close-circle"
      label={t('actions.clear')}
      color="muted"
      onPress={() => onChange('')}
    />
  );
  return (
    <TextField
      aria-label={placeholder}
      icon="search"
      placeholder={placeholder}
      value={value}
      onChange={onChange}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      maxLength={100}
      trailing={value ? clearButton : null}
      {...props}
    />
  );
}
