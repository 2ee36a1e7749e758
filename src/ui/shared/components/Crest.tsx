import type { SquadSummary } from '@apiTypes';
import { getInitials } from '@domain/text';
import { type ReactNode, useId } from 'react';
import { View } from 'react-native';
import Svg, { ClipPath, Defs, Path, Text as SvgText } from 'react-native-svg';

import { CREST_COLORS } from '../theme/colors';
import { useTheme } from '../theme/theme';
import { FONTS } from '../theme/tokens';

const SHIELD_PATH = 'M20 1.5 37.5 7v14c0 10.5-7 18.5-17.5 22C9.5 39.5 2.5 31.5 2.5 21V7z';
const ASPECT_RATIO = 44 / 40;

/** Halves, sash, stripes, chief and chevron. The count is coprime with the count of colours. */
const PATTERN_PATHS = [
  'M20 0h20v44H20z',
  'M40 0v16L0 46V30z',
  'M8 0h8v44H8zM24 0h8v44h-8z',
  'M0 0h40v14H0z',
  'M0 20l20 12 20-12v24H0z',
];

interface CrestProps {
  owner: Pick<SquadSummary, 'name' | 'crestIndex'>;
  size?: number;
  isOnHero?: boolean;
}

export function Crest({ owner: { name, crestIndex }, size = 30, isOnHero }: CrestProps): ReactNode {
  const { colors, isDark } = useTheme();
  const clipId = useId();
  return (
    <View aria-hidden>
      <Svg width={size} height={size * ASPECT_RATIO} viewBox="0 0 40 44">
        <Defs>
          <ClipPath id={clipId}>
            <Path d={SHIELD_PATH} />
          </ClipPath>
        </Defs>
        <Path d={SHIELD_PATH} fill={CREST_COLORS[crestIndex % CREST_COLORS.length]} />
        <Path
          d={PATTERN_PATHS[crestIndex % PATTERN_PATHS.length]}
          fill={colors.shade}
          clipPath={`url(#${clipId})`}
        />
        {(isOnHero || isDark) && (
          <Path d={SHIELD_PATH} fill="none" stroke={colors.heroNeutral} strokeWidth={1.5} />
        )}
        <SvgText
          x={20}
          y={27}
          textAnchor="middle"
          fontFamily={FONTS.figureBold}
          fontSize={18}
          fill={colors.onHero}
        >
          {getInitials(name)}
        </SvgText>
      </Svg>
    </View>
  );
}
