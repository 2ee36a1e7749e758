import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStylesHook } from '../theme/theme';
import { RADIUS, SPACING } from '../theme/tokens';
import { AppText } from './AppText';
import type { Option } from './option';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.track}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-label={option.label}
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.segment}
          >
            {isSelected && <View style={styles.indicator} />}
            <AppText variant="label" color={isSelected ? 'text' : 'textSecondary'} align="center">
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook(({ colors, isLargeText }) => ({
  track: { flexDirection: 'row', backgroundColor: colors.elevated, borderRadius: RADIUS.control },
  segment: { flexGrow: 1, flexShrink: 1, flexBasis: isLargeText ? 'auto' : 0, padding: SPACING.sm },
  indicator: {
    position: 'absolute',
    top: 3,
    right: 3,
    bottom: 3,
    left: 3,
    borderRadius: RADIUS.control - 2,
    backgroundColor: colors.selectedSegment,
    boxShadow: `0 1px 2px ${colors.shade}`,
  },
}));
