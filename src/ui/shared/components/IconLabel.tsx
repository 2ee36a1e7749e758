import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { ColorName } from '../theme/colors';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Row } from './Stack';

interface IconLabelProps {
  icon: IconName;
  label: string;
  color: ColorName;
}

export function IconLabel({ icon, label, color }: IconLabelProps): ReactNode {
  return (
    <Row gap="xs" style={styles.label}>
      <Icon name={icon} color={color} size={18} isInline />
      <AppText variant="caption" color={color}>
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({ label: { maxWidth: '100%' } });
