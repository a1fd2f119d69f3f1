import type {ReactNode} from 'react';

import {useTranslation} from 'react-i18next';

import {Icon} from '@sotto/components/common/Icon';
import {Text} from '@sotto/components/common/Text';
import {Touchable} from '@sotto/components/common/Touchable';
import {TAB_ICONS} from '@sotto/components/tabs/tabIcons';
import {createThemedStyles, radii, spacing} from '@sotto/lib/themes';

import type {ViewerTabName} from '../routes';

interface SidebarTabProps {
  name: ViewerTabName;
  isSelected: boolean;
  onPress: () => void;
}

export function SidebarTab({
  name,
  isSelected,
  onPress,
}: SidebarTabProps): ReactNode {
  const {t} = useTranslation();
  const styles = useStyles();
  const label = t(`tabs.${name}`);
  const color = isSelected ? 'accentText' : 'textMuted';

  return (
    <Touchable
      role="tab"
      label={label}
      aria-selected={isSelected}
      onPress={onPress}
      style={[styles.tab, isSelected && styles.selectedTab]}>
      <Icon name={TAB_ICONS[name]} size={22} color={color} />
      <Text variant="bodyStrong" color={color}>
        {label}
      </Text>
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
}));
