import { type PropsWithChildren, type ReactNode, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, G, Line, LinearGradient, Rect, Stop } from 'react-native-svg';

import { useTheme } from '../theme/theme';
import { RADIUS, SPACING } from '../theme/tokens';
import { Column, layoutStyles } from './Stack';

const HALFWAY_LINE_X = '84%';
const CENTRE_SPOT_Y = 64;

interface HeroProps extends PropsWithChildren {
  /** A header spans the screen and continues the colour behind the status bar. */
  variant: 'card' | 'header';
}

/** The green panel with pitch lines. */
export function Hero({ variant, children }: HeroProps): ReactNode {
  const { colors } = useTheme();
  const gradientId = useId();
  return (
    <View style={[styles[variant], { backgroundColor: colors.heroStart }]}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%">
          <Defs>
            <LinearGradient
              id={gradientId}
              x1="0"
              y1="0"
              x2={variant === 'card' ? '0.6' : '0'}
              y2="1"
            >
              <Stop offset="0" stopColor={colors.heroStart} />
              <Stop offset="1" stopColor={colors.heroEnd} />
            </LinearGradient>
          </Defs>
          <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
          <G fill="none" stroke={colors.heroLine} strokeWidth={2}>
            <Line x1={HALFWAY_LINE_X} x2={HALFWAY_LINE_X} y1="0" y2="100%" />
            <Circle cx={HALFWAY_LINE_X} cy={CENTRE_SPOT_Y} r={84} />
            <Circle cx={HALFWAY_LINE_X} cy={CENTRE_SPOT_Y} r={4} />
          </G>
        </Svg>
      </View>
      <Column gap="sm" style={layoutStyles.readable}>
        {children}
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { overflow: 'hidden', borderRadius: RADIUS.hero, padding: SPACING.lg },
  header: {
    overflow: 'hidden',
    borderBottomLeftRadius: RADIUS.hero,
    borderBottomRightRadius: RADIUS.hero,
    paddingBottom: SPACING.lg,
    marginBottom: SPACING.md,
  },
});
