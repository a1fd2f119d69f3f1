import {type ReactNode, useEffect, useRef} from 'react';
import {Keyboard, View} from 'react-native';

import {BottomSheetModal, BottomSheetScrollView} from '@gorhom/bottom-sheet';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {SheetBackdrop} from './SheetBackdrop';
import {SheetBackground} from './SheetBackground';
import {Text} from '@sotto/components/common/Text';
import {
  createThemedStyles,
  durationsMs,
  sizes,
  spacing,
} from '@sotto/lib/themes';
import {useBackPress} from '@sotto/lib/useBackPress';

const ANIMATION_CONFIG = {duration: durationsMs.medium};

interface SheetProps {
  isOpen: boolean;
  /** Called when the user dismisses the sheet. */
  onClose: () => void;
  title: string;
  /** Keeps `title` as the accessible name, for content that draws its own. */
  isTitleHidden?: boolean;
  description?: string;
  children: ReactNode;
}

export function Sheet({
  isOpen,
  onClose,
  title,
  isTitleHidden = false,
  description,
  children,
}: SheetProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const modalRef = useRef<BottomSheetModal>(null);
  const isPresentedRef = useRef(false);

  useBackPress(isOpen, onClose);

  useEffect(() => {
    if (isOpen) {
      Keyboard.dismiss();
      modalRef.current?.present();
    } else if (isPresentedRef.current) {
      modalRef.current?.dismiss();
    }
    isPresentedRef.current = isOpen;
  }, [isOpen]);

  function handleDismiss(): void {
    if (isPresentedRef.current) {
      isPresentedRef.current = false;
      onClose();
    }
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      onDismiss={handleDismiss}
      stackBehavior="push"
      topInset={insets.top + spacing.lg}
      animationConfigs={ANIMATION_CONFIG}
      backdropComponent={SheetBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={null}
      // By default the sheet is one accessibility element, which hides its controls on iOS.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}>
      <BottomSheetScrollView>
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={onClose}
          style={[styles.content, {paddingBottom: insets.bottom + spacing.lg}]}>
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
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

const useStyles = createThemedStyles(colors => ({
  content: {
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    alignSelf: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
  },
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
