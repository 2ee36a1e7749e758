import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useTheme } from '../theme/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Stack';
import { Touchable } from './Touchable';

export interface RowContentProps {
  title: string;
  /** Text, or an element such as a status with an icon. */
  subtitle?: ReactNode;
  icon?: IconName;
  leading?: ReactNode;
  trailing?: ReactNode;
  isDestructive?: boolean;
}

function RowContent({
  title,
  subtitle,
  icon,
  leading,
  trailing,
  isDestructive,
}: RowContentProps): ReactNode {
  return (
    <Row gap="md" style={styles.row}>
      {icon && <Icon name={icon} color={isDestructive ? 'danger' : 'primary'} />}
      {leading}
      <Column fill style={styles.text}>
        <AppText variant="label" color={isDestructive ? 'danger' : 'text'}>
          {title}
        </AppText>
        {typeof subtitle === 'string' ? <AppText variant="caption">{subtitle}</AppText> : subtitle}
      </Column>
      {trailing}
    </Row>
  );
}

function getRowLabel({ title, subtitle }: RowContentProps): string {
  return typeof subtitle === 'string' ? `${title}, ${subtitle}` : title;
}

/** A row of a ListGroup. With `onPress` it is a button, and `trailing` defaults to a chevron. */
export function ListRow({
  onPress,
  accessibilityLabel,
  ...content
}: RowContentProps & { onPress?: () => void; accessibilityLabel?: string }): ReactNode {
  if (!onPress) {
    return <RowContent {...content} />;
  }
  return (
    <Touchable
      role="button"
      aria-label={accessibilityLabel ?? getRowLabel(content)}
      onPress={() => onPress()}
    >
      <RowContent trailing={<Icon name="chevron-right" color="textSecondary" />} {...content} />
    </Touchable>
  );
}

/** A row that names its action: beside the text or, with large text, below it. */
export function ActionRow({
  actionLabel,
  subtitle,
  ...rowProps
}: RowContentProps & { subtitle: string; actionLabel: string; onPress: () => void }): ReactNode {
  const { isLargeText } = useTheme();
  const action = (
    <AppText variant="labelMedium" color="primary">
      {actionLabel}
    </AppText>
  );
  return (
    <ListRow
      {...rowProps}
      accessibilityLabel={`${actionLabel}: ${rowProps.title}, ${subtitle}`}
      subtitle={
        <>
          <AppText variant="caption">{subtitle}</AppText>
          {isLargeText && action}
        </>
      }
      trailing={!isLargeText && action}
    />
  );
}

const CHOICE_ICONS = {
  radio: { on: 'check-circle', off: 'circle-outline' },
  checkbox: { on: 'checkbox-marked', off: 'checkbox-blank-outline' },
} as const;

interface ChoiceRowProps extends RowContentProps {
  role: keyof typeof CHOICE_ICONS;
  isSelected: boolean;
  onSelect: () => void;
}

export function ChoiceRow({ role, isSelected, onSelect, ...content }: ChoiceRowProps): ReactNode {
  const { on, off } = CHOICE_ICONS[role];
  return (
    <Touchable
      role={role}
      aria-label={getRowLabel(content)}
      aria-checked={isSelected}
      onPress={() => onSelect()}
    >
      <RowContent
        {...content}
        trailing={
          <Icon name={isSelected ? on : off} color={isSelected ? 'primary' : 'outline'} size={28} />
        }
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 60, paddingHorizontal: 14 },
  text: { paddingVertical: 10 },
});
