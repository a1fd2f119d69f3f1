import {
  type ReactNode,
  useContext,
  useEffect,
  useLayoutEffect,
  useRef,
} from 'react';
import {Keyboard, useWindowDimensions} from 'react-native';

import {BottomSheetModal, BottomSheetScrollView} from '@gorhom/bottom-sheet';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {durationsMs, sizes, spacing} from '@sotto/lib/themes';
import {useBackPress} from '@sotto/lib/useBackPress';

import {SheetBackdrop} from './SheetBackdrop';
import {SheetBackground} from './SheetBackground';
import {SheetContent, type SheetContentProps} from './SheetContent';
import {OpenSheetContext} from './SheetProvider';

const ANIMATION_CONFIG = {duration: durationsMs.medium};

export function Sheet({
  isOpen,
  onClose,
  ...contentProps
}: SheetContentProps): ReactNode {
  const insets = useSafeAreaInsets();
  const {width} = useWindowDimensions();
  const modalRef = useRef<BottomSheetModal>(null);
  const isPresentedRef = useRef(false);
  const registerOpenSheet = useContext(OpenSheetContext);

  useBackPress(isOpen, onClose);
  useEffect(
    () => (isOpen ? registerOpenSheet?.() : undefined),
    [isOpen, registerOpenSheet],
  );

  useEffect(() => {
    if (isOpen) {
      Keyboard.dismiss();
      modalRef.current?.present();
    } else if (isPresentedRef.current) {
      modalRef.current?.dismiss();
    }
    isPresentedRef.current = isOpen;
  }, [isOpen]);

  // A modal that unmounts before its opening animation starts would stay on screen.
  useLayoutEffect(() => {
    const modal = modalRef.current;
    return () => {
      if (isPresentedRef.current) {
        modal?.dismiss();
      }
    };
  }, []);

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
      style={{
        marginHorizontal: Math.max(0, (width - sizes.maxContentWidth) / 2),
      }}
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
        <SheetContent isOpen={isOpen} onClose={onClose} {...contentProps} />
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}
