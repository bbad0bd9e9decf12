import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput } from 'react-native';
import { SPACING, TYPOGRAPHY } from '../../constants/tokens';
import { useTheme } from '../../hooks/useTheme';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { Field, InputFrame } from './Field';

/** Other props, such as `inputMode` and `autoComplete`, go to the TextInput. */
export function TextField({
  label,
  isOptional,
  hint,
  error,
  fill,
  icon,
  trailing,
  isPassword,
  value,
  onChange,
  onBlur,
  ...inputProps
}) {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);

  function handleBlur() {
    setIsFocused(false);
    onBlur?.();
  }

  return (
    <Field label={label} isOptional={isOptional} hint={hint} error={error} fill={fill}>
      <InputFrame isFocused={isFocused} hasError={Boolean(error)}>
        {icon ? <Icon name={icon} color="muted" /> : null}
        <TextInput
          aria-label={label}
          value={value}
          onChangeText={onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          secureTextEntry={isPassword && !isRevealed}
          autoCapitalize={isPassword ? 'none' : 'sentences'}
          autoCorrect={!isPassword}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          placeholderTextColor={colors.muted}
          selectionColor={colors.brand}
          maxFontSizeMultiplier={2}
          style={[styles.input, inputProps.multiline && styles.multiline, { color: colors.text }]}
          {...inputProps}
        />
        {isPassword ? (
          <IconButton
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            label={t(isRevealed ? 'form.hidePassword' : 'form.showPassword')}
            color="muted"
            onPress={() => setIsRevealed(!isRevealed)}
          />
        ) : (
          trailing
        )}
      </InputFrame>
    </Field>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingVertical: SPACING.md,
    paddingLeft: 0,
    paddingRight: SPACING.sm,
    fontSize: TYPOGRAPHY.body.fontSize,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { minHeight: 112, textAlignVertical: 'top' },
});
