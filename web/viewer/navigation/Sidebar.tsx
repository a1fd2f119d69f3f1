import type {ReactNode} from 'react';
import {View} from 'react-native';

import {Wordmark} from '@sotto/components/common/Wordmark';
import {useMessageCountsQuery} from '@sotto/lib/queries/messages';
import {createThemedStyles, spacing} from '@sotto/lib/themes';

import {TAB_NAMES, type ViewerTabName} from '../routes';
import {SidebarTab} from './SidebarTab';

interface SidebarProps {
  selectedName: ViewerTabName;
  onSelect: (name: ViewerTabName) => void;
  footer: ReactNode;
}

export function Sidebar({
  selectedName,
  onSelect,
  footer,
}: SidebarProps): ReactNode {
  const styles = useStyles();
  const unreadCount = useMessageCountsQuery().data?.unread;

  return (
    <View role="navigation" style={styles.sidebar}>
      <Wordmark />
      <View role="tablist" style={styles.tabs}>
        {TAB_NAMES.map(name => (
          <SidebarTab
            key={name}
            name={name}
            isSelected={name === selectedName}
            unreadCount={name === 'Inbox' ? unreadCount : 0}
            onPress={() => onSelect(name)}
          />
        ))}
      </View>
      {footer}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  sidebar: {
    width: 240,
    gap: spacing.xxl,
    padding: spacing.lg,
    paddingTop: spacing.xxl,
    borderRightWidth: 1,
    borderRightColor: colors.border,
  },
  tabs: {flexGrow: 1, gap: 6},
}));
