import type {ReactNode} from 'react';

import {Icon} from '@sotto/components/common/Icon';
import {Text} from '@sotto/components/common/Text';
import {Touchable} from '@sotto/components/common/Touchable';
import {TAB_ICONS} from '@sotto/components/tabs/tabIcons';
import {type TabState, useTabLabels} from '@sotto/components/tabs/useTabLabels';
import {createThemedStyles, radii, spacing} from '@sotto/lib/themes';

interface SidebarTabProps extends TabState {
  onPress: () => void;
}

export function SidebarTab({
  name,
  isSelected,
  unreadCount,
  onPress,
}: SidebarTabProps): ReactNode {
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
      style={[styles.tab, isSelected && styles.selectedTab]}>
      <Icon name={TAB_ICONS[name]} size={22} color={color} />
      <Text variant="bodyStrong" color={color}>
        {label}
      </Text>
      {badgeText !== undefined && (
        <Text
          variant="captionStrong"
          color="onAccent"
          align="center"
          style={styles.badge}>
          {badgeText}
        </Text>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  tab: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: 14,
    borderRadius: radii.round,
  },
  selectedTab: {backgroundColor: colors.accentContainer},
  badge: {
    minWidth: 22,
    marginLeft: 'auto',
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: radii.round,
    backgroundColor: colors.accent,
  },
}));
