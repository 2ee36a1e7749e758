import { type ReactNode, useState } from 'react';
import { type Control, type FieldValues, type Path, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextInput, type TextInputProps } from 'react-native';

import { AppText } from '../components/AppText';
import { FieldError } from '../components/FieldError';
import { IconButton } from '../components/IconButton';
import { Column, Row } from '../components/Stack';
import { createStylesHook, useTheme } from '../theme/theme';
import { getTextStyle, RADIUS, SPACING, type TextVariant } from '../theme/tokens';

interface TextFieldProps<Values extends FieldValues> extends TextInputProps {
  control: Control<Values>;
  name: Path<Values>;
  label: string;
  hint?: string;
  isPassword?: boolean;
  variant?: TextVariant;
}

/** A labelled input of a react-hook-form form, with its error beside it. */
export function TextField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  isPassword,
  variant = 'body',
  style,
  ...inputProps
}: TextFieldProps<Values>): ReactNode {
  const { t } = useTranslation();
  const { colors, textScale, isDark } = useTheme();
  const styles = useStyles();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const { fontFamily, fontSize } = getTextStyle(variant, textScale);
  return (
    <Column gap="xs">
      <AppText variant="labelSmall" aria-hidden>
        {label}
      </AppText>
      <Row style={[styles.frame, isFocused && styles.focused, error && styles.invalid]}>
        <TextInput
          ref={ref}
          aria-label={label}
          value={value}
          onChangeText={onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={() => {
            setIsFocused(false);
            onBlur();
          }}
          allowFontScaling={false}
          autoCapitalize="none"
          autoCorrect={false}
          secureTextEntry={isPassword && !isRevealed}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          cursorColor={colors.primary}
          style={[styles.input, { fontFamily, fontSize }, style]}
          {...inputProps}
        />
        {isPassword && (
          <IconButton
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            label={t(isRevealed ? 'fields.hidePassword' : 'fields.showPassword')}
            color="textSecondary"
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
      </Row>
      <FieldError message={error?.message} />
      {hint && !error ? <AppText variant="caption">{hint}</AppText> : null}
    </Column>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  frame: {
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: RADIUS.control,
    backgroundColor: colors.surface,
  },
  focused: {
    borderColor: colors.primary,
    outlineColor: colors.primary,
    outlineWidth: 1,
    outlineStyle: 'solid',
  },
  invalid: { borderColor: colors.danger, outlineColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 54,
    paddingHorizontal: SPACING.md,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
