import { selectIsSignedIn } from '@data/store/sessionSlice';
import { refusedPostDiscarded } from '@data/store/threadsSlice';
import { AppText } from '@ui/shared/components/AppText';
import { Button } from '@ui/shared/components/Button';
import { Card } from '@ui/shared/components/Card';
import { FieldError } from '@ui/shared/components/FieldError';
import { layoutStyles, Row } from '@ui/shared/components/Stack';
import { useAppDispatch, useAppSelector } from '@ui/shared/hooks/useRuntime';
import { useSharing } from '@ui/shared/hooks/useSharing';
import { describeErrorCode } from '@ui/shared/i18n/describeError';
import { SPACING } from '@ui/shared/theme/tokens';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

const MAX_TEXT_HEIGHT = 120;

/** The oldest post that the server refused, with its text available to copy. */
export function RefusedPostCard(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { shareText } = useSharing();
  const post = useAppSelector(state =>
    selectIsSignedIn(state) ? state.threads.refusedPosts[0] : undefined,
  );
  return (
    post && (
      <Card style={styles.card}>
        <FieldError message={t('thread.refused', { reason: describeErrorCode(post.errorCode) })} />
        <ScrollView tabIndex={0} style={styles.text}>
          <AppText selectable>{post.text}</AppText>
        </ScrollView>
        <Row>
          <Button
            label={t('thread.copyText')}
            variant="tonal"
            isCompact
            onPress={() => shareText(post.text)}
            style={layoutStyles.fill}
          />
          <Button
            label={t('thread.discard')}
            variant="outline"
            isCompact
            onPress={() => dispatch(refusedPostDiscarded(post.clientId))}
            style={layoutStyles.fill}
          />
        </Row>
      </Card>
    )
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: SPACING.lg, marginBottom: SPACING.md },
  text: { maxHeight: MAX_TEXT_HEIGHT },
});
