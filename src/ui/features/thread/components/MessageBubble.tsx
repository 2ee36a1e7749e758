import { splitLinks } from '@domain/messages';
import { AppText } from '@ui/shared/components/AppText';
import { Icon, type IconName } from '@ui/shared/components/Icon';
import { Row } from '@ui/shared/components/Stack';
import { useSharing } from '@ui/shared/hooks/useSharing';
import { createStylesHook } from '@ui/shared/theme/theme';
import { SPACING } from '@ui/shared/theme/tokens';
import type { ReactNode } from 'react';
import { View } from 'react-native';

interface MessageBubbleProps {
  text: string;
  isOwn: boolean;
  authorName?: string;
  status: string;
  statusIcon?: IconName;
}

export function MessageBubble({
  text,
  isOwn,
  authorName,
  status,
  statusIcon,
}: MessageBubbleProps): ReactNode {
  const styles = useStyles();
  const { openUrl } = useSharing();
  const statusColor = isOwn ? 'onHeroSecondary' : 'textSecondary';
  return (
    <View style={[styles.bubble, isOwn ? styles.own : styles.other]}>
      {authorName !== undefined && (
        <AppText variant="labelSmall" color="primary">
          {authorName}
        </AppText>
      )}
      <AppText color={isOwn ? 'onHero' : 'text'}>
        {splitLinks(text).map((segment, index) =>
          segment.isLink ? (
            <AppText
              key={index}
              role="link"
              color={isOwn ? 'onHero' : 'primary'}
              onPress={() => openUrl(segment.text)}
              style={styles.link}
            >
              {segment.text}
            </AppText>
          ) : (
            segment.text
          ),
        )}
      </AppText>
      <Row gap="xs" justify="flex-end">
        <AppText variant="caption" color={statusColor}>
          {status}
        </AppText>
        {statusIcon && <Icon name={statusIcon} color={statusColor} size={17} isInline />}
      </Row>
    </View>
  );
}

const useStyles = createStylesHook(({ colors, isLargeText }) => ({
  bubble: {
    flexShrink: 1,
    maxWidth: isLargeText ? '94%' : '80%',
    gap: 2,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: 18,
  },
  link: { textDecorationLine: 'underline' },
  own: { backgroundColor: colors.heroStart, borderBottomRightRadius: SPACING.xs },
  other: {
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.border,
    borderBottomLeftRadius: SPACING.xs,
  },
}));
