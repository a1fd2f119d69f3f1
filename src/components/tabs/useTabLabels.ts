import {useTranslation} from 'react-i18next';

import {formatCappedCount} from '@sotto/lib/text';

import type {TabName} from './tabIcons';

export interface TabState {
  name: TabName;
  isSelected: boolean;
  unreadCount?: number;
}

interface TabLabels {
  label: string;
  accessibleName: string;
  badgeText?: string;
}

export function useTabLabels({
  name,
  isSelected,
  unreadCount = 0,
}: TabState): TabLabels {
  const {t} = useTranslation();
  const label = t(`tabs.${name}`);

  if (isSelected || unreadCount === 0) {
    return {label, accessibleName: label};
  }
  const badgeText = formatCappedCount(unreadCount);
  const unreadLabel = t('tabs.unreadCount', {unreadCount: badgeText});
  return {label, accessibleName: `${label}, ${unreadLabel}`, badgeText};
}
