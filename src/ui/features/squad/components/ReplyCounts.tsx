import { ANSWERS, type Reply } from '@domain/availability';
import { AppText } from '@ui/shared/components/AppText';
import type { IconName } from '@ui/shared/components/Icon';
import { IconLabel } from '@ui/shared/components/IconLabel';
import { Column, layoutStyles, Row } from '@ui/shared/components/Stack';
import type { ColorName } from '@ui/shared/theme/colors';
import { createStylesHook, useTheme } from '@ui/shared/theme/theme';
import { RADIUS } from '@ui/shared/theme/tokens';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

const REPLY_APPEARANCE: Record<Reply, { icon: IconName; text: ColorName; bar: ColorName }> = {
  yes: { icon: 'check-circle', text: 'primary', bar: 'primary' },
  no: { icon: 'close-circle', text: 'danger', bar: 'danger' },
  maybe: { icon: 'help-circle', text: 'warning', bar: 'maybeBar' },
  noReply: { icon: 'circle-outline', text: 'textSecondary', bar: 'border' },
};

const REPLIES: Reply[] = [...ANSWERS, 'noReply'];

export function ReplyLabel({ reply }: { reply: Reply }): ReactNode {
  const { t } = useTranslation();
  const { icon, text } = REPLY_APPEARANCE[reply];
  return <IconLabel icon={icon} color={text} label={t(`availability.reply.${reply}`)} />;
}

export function ReplyCounts({ counts }: { counts: Record<Reply, number> }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <Column gap="sm">
      <Row gap="xs" aria-hidden>
        {REPLIES.filter(reply => counts[reply] > 0).map(reply => (
          <View
            key={reply}
            style={[
              styles.segment,
              { flex: counts[reply], backgroundColor: colors[REPLY_APPEARANCE[reply].bar] },
            ]}
          />
        ))}
      </Row>
      <View style={[layoutStyles.row, layoutStyles.wrap]}>
        {REPLIES.map(reply => (
          <View
            key={reply}
            accessible
            role="group"
            aria-label={`${t(`availability.reply.${reply}`)}: ${counts[reply]}`}
            style={styles.count}
          >
            <AppText variant="display" color={REPLY_APPEARANCE[reply].text}>
              {counts[reply]}
            </AppText>
            <AppText variant="caption">{t(`availability.reply.${reply}`)}</AppText>
          </View>
        ))}
      </View>
    </Column>
  );
}

const useStyles = createStylesHook(({ isLargeText }) => ({
  segment: { height: 10, borderRadius: RADIUS.pill },
  count: { width: isLargeText ? '50%' : '25%', alignItems: 'center' },
}));
