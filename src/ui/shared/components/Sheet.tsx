import { type PropsWithChildren, type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useGuardedPress } from '../hooks/useGuardedPress';
import { createStylesHook, useTheme } from '../theme/theme';
import { MOTION_DURATION_MS, RADIUS, SPACING } from '../theme/tokens';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { layoutStyles, Row } from './Stack';

const SLIDE_DISTANCE = 48;
const MIN_PINNED_FRAME_WINDOW_HEIGHT = 500;
const MIN_PINNED_HEADER_WINDOW_HEIGHT = 720;

interface SheetProps extends PropsWithChildren {
  title: string;
  onClose: () => void;
  /** Stays in view while the content scrolls, if the window is tall enough. */
  header?: ReactNode;
  /** Stays in view while the content scrolls. */
  footer?: ReactNode;
}

/**
 * A bottom sheet, open while it is mounted. iOS cannot present one Modal while it dismisses
 * another, so a flow of several steps changes the content of one Sheet.
 */
export function Sheet({ title, onClose, header, footer, children }: SheetProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { textScale } = useTheme();
  const handleScrimPress = useGuardedPress(onClose);
  const { height } = useWindowDimensions();
  // In a shorter window, the keyboard would leave no room between the title and the footer.
  const isFramePinned = height >= MIN_PINNED_FRAME_WINDOW_HEIGHT;
  const isHeaderPinned = height >= MIN_PINNED_HEADER_WINDOW_HEIGHT * textScale;
  const offset = useSharedValue(SLIDE_DISTANCE);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  useEffect(() => offset.set(withTiming(0, { duration: MOTION_DURATION_MS })), [offset]);
  const titleRow = (
    <Row style={isFramePinned && styles.header}>
      <AppText variant="heading" role="heading" style={layoutStyles.fill}>
        {title}
      </AppText>
      <IconButton icon="close" label={t('common.close')} onPress={onClose} />
    </Row>
  );
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.scrim, { paddingTop: insets.top + SPACING.xl }]}
      >
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={handleScrimPress}
          style={StyleSheet.absoluteFill}
        />
        <Animated.View
          onAccessibilityEscape={onClose}
          style={[
            layoutStyles.readable,
            styles.sheet,
            { paddingBottom: insets.bottom + SPACING.lg },
            slideStyle,
          ]}
        >
          {isFramePinned && titleRow}
          {header && isHeaderPinned && (
            <View style={[styles.content, styles.pinnedHeader]}>{header}</View>
          )}
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {!isFramePinned && titleRow}
            {!isHeaderPinned && header}
            {children}
            {!isFramePinned && footer}
          </ScrollView>
          {footer && isFramePinned && <View style={[styles.content, styles.footer]}>{footer}</View>}
        </Animated.View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  scrim: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.scrim },
  sheet: {
    flexShrink: 1,
    backgroundColor: colors.surface,
    borderTopLeftRadius: RADIUS.hero,
    borderTopRightRadius: RADIUS.hero,
  },
  header: { paddingLeft: SPACING.lg, paddingRight: SPACING.xs, paddingVertical: SPACING.sm },
  content: { paddingHorizontal: SPACING.lg, gap: SPACING.md },
  pinnedHeader: { paddingBottom: SPACING.md },
  footer: { paddingTop: SPACING.lg },
}));
