import type {ReactNode} from 'react';
import {View} from 'react-native';

import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {useMessageCountsQuery} from '@sotto/lib/queries/messages';
import {createThemedStyles, spacing} from '@sotto/lib/themes';

import {BottomTab} from './BottomTab';
import type {TabName} from './tabIcons';

interface BottomTabsProps<Name extends TabName> {
  tabNames: readonly Name[];
  selectedName: Name | undefined;
  onSelect: (name: Name) => void;
}

export function BottomTabs<Name extends TabName>({
  tabNames,
  selectedName,
  onSelect,
}: BottomTabsProps<Name>): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const unreadCount = useMessageCountsQuery().data?.unread;

  return (
    <View role="tablist" style={[styles.bar, {paddingBottom: insets.bottom}]}>
      {tabNames.map(name => (
        <BottomTab
          key={name}
          name={name}
          isSelected={name === selectedName}
          unreadCount={name === 'Inbox' ? unreadCount : 0}
          onPress={() => onSelect(name)}
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  bar: {
    flexDirection: 'row',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.canvas,
  },
}));
