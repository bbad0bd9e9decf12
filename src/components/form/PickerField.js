import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/tokens';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { Field, InputFrame } from './Field';

/** An input that shows `text` and opens a picker. `onClear` adds a clear button. */
export function PickerField({
  label,
  isOptional,
  hint,
  error,
  fill,
  icon,
  text,
  placeholder,
  onPress,
  onClear,
  ref,
}) {
  const { t } = useTranslation();
  const shownText = text || (placeholder ?? t('form.choose'));
  const canClear = Boolean(onClear && text);

  return (
    <Field label={label} isOptional={isOptional} hint={hint} error={error} fill={fill}>
      <InputFrame hasError={Boolean(error)}>
        <Touchable
          ref={ref}
          aria-label={`${label}: ${shownText}`}
          onPress={onPress}
          style={styles.button}
        >
          {icon ? <Icon name={icon} color="muted" /> : null}
          <Text color={text ? 'text' : 'muted'} style={styles.text}>
            {shownText}
          </Text>
          {canClear || fill ? null : <Icon name="chevron-down" size={18} color="muted" />}
        </Touchable>
        {canClear ? (
          <IconButton
            icon="close-circle"
            label={t('form.clearField', { label })}
            color="muted"
            onPress={onClear}
          />
        ) : null}
      </InputFrame>
    </Field>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.md,
    paddingRight: SPACING.sm,
  },
  text: { flex: 1 },
});
