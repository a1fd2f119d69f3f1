import type {ReactNode} from 'react';
import {View} from 'react-native';

import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {Text} from '@sotto/components/common/Text';
import {createThemedStyles, spacing} from '@sotto/lib/themes';

export interface SheetContentProps {
  isOpen: boolean;
  /** Called when the user dismisses the sheet. */
  onClose: () => void;
  title: string;
  /** Keeps `title` as the accessible name, for content that draws its own. */
  isTitleHidden?: boolean;
  description?: string;
  children: ReactNode;
}

/** Renders at the app's root, where the insets are the window's, also for a sheet of a tab page. */
export function SheetContent({
  isOpen,
  onClose,
  title,
  isTitleHidden = false,
  description,
  children,
}: SheetContentProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  return (
    <View
      role="dialog"
      aria-modal
      aria-label={title}
      onAccessibilityEscape={onClose}
      style={[
        styles.content,
        !isOpen && styles.closingContent,
        {paddingBottom: insets.bottom + spacing.lg},
      ]}>
      <View style={styles.handle} />
      {!isTitleHidden && (
        <Text role="heading" variant="title">
          {title}
        </Text>
      )}
      {description !== undefined && (
        <Text color="textMuted">{description}</Text>
      )}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  content: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  // A second tap on the confirm button would repeat the action that closed the sheet.
  closingContent: {pointerEvents: 'none'},
  handle: {
    width: 40,
    height: 4,
    alignSelf: 'center',
    marginTop: 10,
    marginBottom: spacing.xs,
    borderRadius: 2,
    backgroundColor: colors.textMuted,
  },
}));
