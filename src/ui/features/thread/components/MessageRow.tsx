import type { Message } from '@apiTypes';
import type { QueuedPost } from '@data/store/threadsSlice';
import { splitLinks } from '@domain/messages';
import { formatTimestamp } from '@domain/time';
import { Avatar, AVATAR_SIZE } from '@ui/shared/components/Avatar';
import { IconLabel } from '@ui/shared/components/IconLabel';
import { Row } from '@ui/shared/components/Stack';
import { useSharing } from '@ui/shared/hooks/useSharing';
import { SPACING } from '@ui/shared/theme/tokens';
import { memo, type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, useLongPressGesture } from 'react-native-gesture-handler';

import { MessageBubble } from './MessageBubble';

const DELETE_ACTION = 'delete';

interface MessageRowProps {
  message: Message;
  isOwn: boolean;
  startsGroup: boolean;
  endsGroup: boolean;
  /** Set for a convenor. */
  onDelete?: (message: Message) => void;
}

export const MessageRow = memo(function MessageRow({
  message,
  isOwn,
  startsGroup,
  endsGroup,
  onDelete,
}: MessageRowProps): ReactNode {
  const { t } = useTranslation();
  const { openUrl } = useSharing();
  // The list can recycle this row for another message during the press.
  const pressedMessage = useRef(message);
  const longPress = useLongPressGesture({
    enabled: onDelete !== undefined,
    runOnJS: true,
    onBegin: () => {
      pressedMessage.current = message;
    },
    onActivate: () => onDelete?.(pressedMessage.current),
  });
  if (message.deleted) {
    return (
      <Row style={styles.groupStart}>
        <View style={styles.avatar} />
        <IconLabel icon="cancel" color="textSecondary" label={t('thread.removed')} />
      </Row>
    );
  }
  const time = formatTimestamp(message.createdAt, 'time');
  // A screen reader treats the row as one element, so its links are actions too.
  const linkActions = splitLinks(message.text)
    .filter(segment => segment.isLink)
    .map(({ text }) => ({ name: text, label: t('thread.openLink', { url: text }) }));
  return (
    <GestureDetector gesture={longPress} touchAction="pan-y">
      <View
        accessible
        role="group"
        aria-label={`${message.authorName}, ${time}: ${message.text}`}
        accessibilityActions={
          onDelete
            ? [...linkActions, { name: DELETE_ACTION, label: t('thread.delete.action') }]
            : linkActions
        }
        onAccessibilityAction={({ nativeEvent: { actionName } }) =>
          actionName === DELETE_ACTION ? onDelete?.(message) : openUrl(actionName)
        }
        style={[styles.row, startsGroup && styles.groupStart, isOwn && styles.ownRow]}
      >
        {!isOwn && (
          <View style={styles.avatar}>{endsGroup && <Avatar name={message.authorName} />}</View>
        )}
        <MessageBubble
          text={message.text}
          isOwn={isOwn}
          authorName={startsGroup && !isOwn ? message.authorName : undefined}
          status={time}
          statusIcon={isOwn ? 'check' : undefined}
        />
      </View>
    </GestureDetector>
  );
});

export function QueuedPostRow({ post }: { post: QueuedPost }): ReactNode {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="group"
      aria-label={`${t('availability.waiting')}: ${post.text}`}
      style={[styles.row, styles.ownRow]}
    >
      <MessageBubble
        text={post.text}
        isOwn
        status={t('availability.waiting')}
        statusIcon="clock-outline"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.sm, paddingTop: SPACING.xs },
  ownRow: { justifyContent: 'flex-end' },
  groupStart: { paddingTop: SPACING.md },
  avatar: { width: AVATAR_SIZE },
});
