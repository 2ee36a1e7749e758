import { MAX_MESSAGE_LENGTH } from '@domain/messages';
import { countCodePoints } from '@domain/text';
import { AppText } from '@ui/shared/components/AppText';
import { FieldError } from '@ui/shared/components/FieldError';
import { IconButton } from '@ui/shared/components/IconButton';
import { Column, Row } from '@ui/shared/components/Stack';
import { useAction } from '@ui/shared/hooks/useAction';
import { useRuntime } from '@ui/shared/hooks/useRuntime';
import { createStylesHook, useTheme } from '@ui/shared/theme/theme';
import { getTextStyle, RADIUS, SPACING, TOUCH_TARGET } from '@ui/shared/theme/tokens';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { v4 as createUuid } from 'uuid';

import { useDraft } from '../hooks/useDraft';

const COUNTER_THRESHOLD = 900;

export function Composer({
  squadId,
  onPosted,
}: {
  squadId: string;
  onPosted: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { queues } = useRuntime();
  const [draft, setDraft] = useDraft(squadId);
  const length = countCodePoints(draft.trim());
  const isTooLong = length > MAX_MESSAGE_LENGTH;

  const post = useAction(async () => {
    setDraft('');
    await queues.posts
      .enqueueItem({ squadId, clientId: createUuid(), text: draft.trim() })
      .catch((error: unknown) => {
        setDraft(laterText => draft + laterText);
        throw error;
      });
    onPosted();
  });
  return (
    <Column gap="xs" style={[styles.composer, { paddingBottom: insets.bottom + SPACING.sm }]}>
      <FieldError message={post.errorText} />
      {length >= COUNTER_THRESHOLD && (
        <AppText variant="caption" color={isTooLong ? 'danger' : 'textSecondary'} align="right">
          {t(isTooLong ? 'thread.tooLong' : 'thread.remaining', {
            count: Math.abs(MAX_MESSAGE_LENGTH - length),
          })}
        </AppText>
      )}
      <Row align="flex-end">
        <TextInput
          aria-label={t('thread.placeholder')}
          placeholder={t('thread.placeholder')}
          placeholderTextColor={colors.textSecondary}
          value={draft}
          onChangeText={setDraft}
          multiline
          allowFontScaling={false}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          cursorColor={colors.primary}
          style={styles.input}
        />
        <IconButton
          icon="send"
          label={t('thread.send')}
          color="onPrimary"
          isDisabled={length === 0 || isTooLong}
          onPress={post.run}
          style={styles.send}
        />
      </Row>
    </Column>
  );
}

const useStyles = createStylesHook(({ colors, textScale }) => ({
  composer: {
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.sm,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  input: {
    ...getTextStyle('body', textScale),
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET.comfortable,
    maxHeight: 148,
    paddingHorizontal: SPACING.lg,
    paddingTop: 13,
    paddingBottom: 13,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: TOUCH_TARGET.comfortable / 2,
    color: colors.text,
  },
  send: {
    width: TOUCH_TARGET.comfortable,
    height: TOUCH_TARGET.comfortable,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.primary,
  },
}));
