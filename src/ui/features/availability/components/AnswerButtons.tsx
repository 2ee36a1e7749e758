import type { Answer } from '@apiTypes';
import { ANSWERS } from '@domain/availability';
import { AppText } from '@ui/shared/components/AppText';
import { Icon, type IconName } from '@ui/shared/components/Icon';
import { Touchable } from '@ui/shared/components/Touchable';
import type { ColorName } from '@ui/shared/theme/colors';
import { createStylesHook, useTheme } from '@ui/shared/theme/theme';
import { RADIUS, SPACING, TOUCH_TARGET } from '@ui/shared/theme/tokens';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

const ANSWER_APPEARANCE: Record<Answer, { icon: IconName; fill: ColorName; heroFill: ColorName }> =
  {
    yes: { icon: 'check', fill: 'primary', heroFill: 'heroYes' },
    no: { icon: 'close', fill: 'danger', heroFill: 'heroNo' },
    maybe: { icon: 'help', fill: 'warning', heroFill: 'heroMaybe' },
  };

interface AnswerButtonsProps {
  accessibilityLabel: string;
  selectedAnswer?: Answer;
  isDisabled?: boolean;
  isOnHero?: boolean;
  onAnswer: (answer: Answer) => void;
}

export function AnswerButtons({
  accessibilityLabel,
  selectedAnswer,
  isDisabled,
  isOnHero,
  onAnswer,
}: AnswerButtonsProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const selectedColor = isOnHero ? 'heroEnd' : 'onPrimary';
  const unselectedColor = isOnHero ? 'onHero' : 'text';
  return (
    <View role="radiogroup" aria-label={accessibilityLabel} style={styles.group}>
      {ANSWERS.map(answer => {
        const { icon, fill, heroFill } = ANSWER_APPEARANCE[answer];
        const isSelected = answer === selectedAnswer;
        const fillColor = colors[isOnHero ? heroFill : fill];
        const label = t(`availability.reply.${answer}`);
        return (
          <Touchable
            key={answer}
            role="radio"
            aria-label={label}
            aria-checked={isSelected}
            disabled={isDisabled}
            onPress={() => onAnswer(answer)}
            style={[
              styles.button,
              isOnHero && styles.heroButton,
              isSelected && { backgroundColor: fillColor, borderColor: fillColor },
            ]}
          >
            {isSelected && <Icon name={icon} color={selectedColor} size={20} isInline />}
            <AppText variant="label" color={isSelected ? selectedColor : unselectedColor}>
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook(({ colors, isLargeText }) => ({
  group: { flexDirection: isLargeText ? 'column' : 'row', gap: SPACING.sm },
  button: {
    flex: isLargeText ? undefined : 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    minHeight: TOUCH_TARGET.comfortable,
    paddingVertical: SPACING.xs,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: RADIUS.control,
    backgroundColor: colors.surface,
  },
  heroButton: { borderColor: colors.heroOutline, backgroundColor: colors.transparent },
}));
