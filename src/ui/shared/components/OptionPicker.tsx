import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDisclosure } from '../hooks/useDisclosure';
import { RADIUS, SPACING } from '../theme/tokens';
import { AppText } from './AppText';
import { ListGroup, useCardStyles } from './Card';
import { Icon } from './Icon';
import { ChoiceRow } from './ListRow';
import type { Option } from './option';
import { Sheet } from './Sheet';
import { Touchable } from './Touchable';

interface OptionListProps<Value> {
  title: string;
  options: Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

export function OptionList<Value extends string>({
  title,
  options,
  value,
  onChange,
}: OptionListProps<Value>): ReactNode {
  return (
    <View role="radiogroup" aria-label={title}>
      <ListGroup>
        {options.map(option => (
          <ChoiceRow
            role="radio"
            key={option.value}
            title={option.label}
            subtitle={option.description}
            leading={option.leading}
            isSelected={option.value === value}
            onSelect={() => onChange(option.value)}
          />
        ))}
      </ListGroup>
    </View>
  );
}

export function OptionSheet<Value extends string>({
  onClose,
  onChange,
  ...listProps
}: OptionListProps<Value> & { onClose: () => void }): ReactNode {
  return (
    <Sheet title={listProps.title} onClose={onClose}>
      <OptionList
        {...listProps}
        onChange={value => {
          onChange(value);
          onClose();
        }}
      />
    </Sheet>
  );
}

/** A button that shows the selected option and opens an OptionSheet. */
export function OptionPicker<Value extends string>(props: OptionListProps<Value>): ReactNode {
  const cardStyles = useCardStyles();
  const sheet = useDisclosure();
  const label = props.options.find(option => option.value === props.value)?.label ?? '';
  return (
    <>
      <Touchable
        role="button"
        aria-label={`${props.title}: ${label}`}
        aria-expanded={sheet.isOpen}
        onPress={sheet.open}
        style={[cardStyles.surface, styles.button]}
      >
        <AppText variant="label">{label}</AppText>
        <Icon name="chevron-down" />
      </Touchable>
      {sheet.isOpen && <OptionSheet {...props} onClose={sheet.close} />}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    maxWidth: '100%',
    paddingLeft: SPACING.md,
    paddingRight: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.control,
  },
});
