import {type ReactNode, useState} from 'react';
import {View} from 'react-native';

import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {createThemedStyles, sizes, spacing} from '@sotto/lib/themes';
import {useLayoutSize} from '@sotto/lib/useLayoutSize';

import {OfflineBar} from './OfflineBar';

interface ScreenProps {
  header?: ReactNode;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** When false, the children fill the screen, and handle their own gutter, scrolling and bottom inset. */
  isScrollable?: boolean;
  offlineDetail?: string;
  children: ReactNode;
}

export function Screen({
  header,
  footer,
  isScrollable = true,
  offlineDetail,
  children,
}: ScreenProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [viewportSize, handleViewportLayout] = useLayoutSize();
  const [footerSize, handleFooterLayout] = useLayoutSize();
  const [contentHeight, setContentHeight] = useState(0);
  const hasOverflow =
    Math.floor(contentHeight) > Math.ceil(viewportSize.height);
  const safeAreaPadding = {
    paddingTop: insets.top,
    paddingRight: insets.right,
    paddingBottom: footer ? insets.bottom : 0,
    paddingLeft: insets.left,
  };

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={styles.screen}>
      <View style={[styles.fill, safeAreaPadding]}>
        <OfflineBar detail={offlineDetail} />
        <View style={styles.column}>
          {header}
          {isScrollable ? (
            <KeyboardAwareScrollView
              bottomOffset={footerSize.height + spacing.lg}
              keyboardShouldPersistTaps="handled"
              onLayout={handleViewportLayout}
              onContentSizeChange={(_width, height) => setContentHeight(height)}
              contentContainerStyle={[
                styles.scrollContent,
                !footer && {paddingBottom: spacing.lg + insets.bottom},
              ]}>
              {children}
            </KeyboardAwareScrollView>
          ) : (
            <View style={styles.fill}>{children}</View>
          )}
          {footer ? (
            <View
              onLayout={handleFooterLayout}
              style={[styles.footer, hasOverflow && styles.dividedFooter]}>
              {footer}
            </View>
          ) : null}
        </View>
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(colors => ({
  screen: {flex: 1, backgroundColor: colors.canvas},
  fill: {flex: 1},
  column: {
    flex: 1,
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    alignSelf: 'center',
  },
  scrollContent: {
    flexGrow: 1,
    gap: spacing.md,
    padding: spacing.lg,
    paddingTop: spacing.sm,
  },
  footer: {
    gap: spacing.md,
    padding: spacing.lg,
    paddingTop: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.canvas,
  },
  dividedFooter: {borderTopColor: colors.border},
}));
