import {
  type PropsWithChildren,
  type ReactNode,
  useCallback,
  useEffect,
  useState,
} from 'react';
import {AccessibilityInfo, View} from 'react-native';

import Animated, {FadeInUp} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {
  createThemedStyles,
  durationsMs,
  radii,
  sizes,
  spacing,
} from '@sotto/lib/themes';
import {
  type ShowToast,
  ToastContext,
  type ToastKind,
} from '@sotto/lib/toasts/context';

import {Icon, type IconName} from './Icon';
import {Text} from './Text';

const TOAST_OPTIONS: Record<ToastKind, {icon: IconName; durationMs: number}> = {
  success: {icon: 'check-circle', durationMs: 2500},
  info: {icon: 'information', durationMs: 5000},
  error: {icon: 'alert-circle', durationMs: 5000},
};

interface Toast {
  text: string;
  kind: ToastKind;
}

export function ToastProvider({children}: PropsWithChildren): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState<Toast | null>(null);

  const showToast = useCallback<ShowToast>((text, kind = 'success') => {
    setToast({text, kind});
    AccessibilityInfo.announceForAccessibility(text);
  }, []);

  useEffect(() => {
    if (toast === null) {
      return;
    }
    const timer = setTimeout(
      () => setToast(null),
      TOAST_OPTIONS[toast.kind].durationMs,
    );
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      {children}
      <View style={[styles.overlay, {top: insets.top + sizes.header}]}>
        {toast && (
          <Animated.View
            key={toast.text}
            accessible
            role="alert"
            entering={FadeInUp.duration(durationsMs.short)}
            style={styles.toast}>
            <Icon
              name={TOAST_OPTIONS[toast.kind].icon}
              size={20}
              color="canvas"
            />
            <Text variant="label" color="canvas" style={styles.text}>
              {toast.text}
            </Text>
          </Animated.View>
        )}
      </View>
    </ToastContext>
  );
}

const useStyles = createThemedStyles(colors => ({
  overlay: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    width: '100%',
    maxWidth: sizes.maxContentWidth - 2 * spacing.lg,
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginTop: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.field,
    backgroundColor: colors.text,
    boxShadow: '0 6px 24px rgba(0, 0, 0, 0.25)',
  },
  text: {flexShrink: 1},
}));
