import type {ReactNode} from 'react';
import {View} from 'react-native';

import {useTranslation} from 'react-i18next';

import {Icon} from '@sotto/components/common/Icon';
import {Text} from '@sotto/components/common/Text';
import {Touchable} from '@sotto/components/common/Touchable';
import {formatCappedCount} from '@sotto/lib/text';
import {createThemedStyles, radii, spacing} from '@sotto/lib/themes';

import {TAB_ICONS, type TabName} from './tabIcons';

interface BottomTabProps {
  name: TabName;
  isSelected: boolean;
  unreadCount?: number;
  onPress: () => void;
}

export function BottomTab({
  name,
  isSelected,
  unreadCount = 0,
  onPress,
}: BottomTabProps): ReactNode {
  const {t} = useTranslation();
  const styles = useStyles();
  const label = t(`tabs.${name}`);
  const color = isSelected ? 'accentText' : 'textMuted';
  const badgeText =
    unreadCount > 0 && !isSelected ? formatCappedCount(unreadCount) : undefined;

  return (
    <Touchable
      role="tab"
      label={
        badgeText
          ? `${label}, ${t('tabs.unreadCount', {unreadCount: badgeText})}`
          : label
      }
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
