import type {ReactNode} from 'react';

import {useTranslation} from 'react-i18next';

import {Icon} from '@sotto/components/common/Icon';
import {Text} from '@sotto/components/common/Text';
import {Touchable} from '@sotto/components/common/Touchable';
import {TAB_ICONS} from '@sotto/components/tabs/tabIcons';
import {formatCappedCount} from '@sotto/lib/text';
import {createThemedStyles, radii, spacing} from '@sotto/lib/themes';

import type {ViewerTabName} from '../routes';

interface SidebarTabProps {
  name: ViewerTabName;
  isSelected: boolean;
  unreadCount?: number;
  onPress: () => void;
}

export function SidebarTab({
  name,
  isSelected,
  unreadCount = 0,
  onPress,
}: SidebarTabProps): ReactNode {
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
