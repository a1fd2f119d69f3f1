import type {ReactNode} from 'react';
import {View} from 'react-native';

import {Icon} from '@sotto/components/common/Icon';
import {Text} from '@sotto/components/common/Text';
import {Touchable} from '@sotto/components/common/Touchable';
import {createThemedStyles, radii, spacing} from '@sotto/lib/themes';

import {TAB_ICONS} from './tabIcons';
import {type TabState, useTabLabels} from './useTabLabels';

interface BottomTabProps extends TabState {
  onPress: () => void;
}

export function BottomTab({
  name,
  isSelected,
  unreadCount,
  onPress,
}: BottomTabProps): ReactNode {
  const styles = useStyles();
  const {label, accessibleName, badgeText} = useTabLabels({
    name,
    isSelected,
    unreadCount,
  });
  const color = isSelected ? 'accentText' : 'textMuted';

  return (
    <Touchable
      role="tab"
      label={accessibleName}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.tab}>
      <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
        <Icon name={TAB_ICONS[name]} color={color} />
      </View>
      <Text
        variant="captionStrong"
        color={color}
        maxFontSizeMultiplier={1.2}
        style={styles.smallText}>
        {label}
      </Text>
      {badgeText !== undefined && (
        <View style={styles.badge}>
          <Text
            variant="captionStrong"
            color="onAccent"
            allowFontScaling={false}
            style={styles.smallText}>
            {badgeText}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  tab: {
    flex: 1,
    maxWidth: 128,
    alignItems: 'center',
    gap: 2,
    paddingVertical: spacing.sm,
  },
  indicator: {
    width: 56,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.canvas,
  },
  selectedIndicator: {backgroundColor: colors.accentContainer},
  badge: {
    position: 'absolute',
    top: 6,
    left: '50%',
    marginLeft: spacing.xs,
    minWidth: 16,
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.round,
    backgroundColor: colors.accent,
  },
  smallText: {fontSize: 11, lineHeight: 16},
}));
