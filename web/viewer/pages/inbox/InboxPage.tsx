import {Activity, type ReactNode} from 'react';
import {View} from 'react-native';

import {createThemedStyles} from '@sotto/lib/themes';

import {useViewerLayout} from '../../useViewerLayout';
import {PageColumn} from '../PageColumn';
import {InboxPane} from './InboxPane';
import {MessagePane} from './MessagePane';
import {NoMessagePane} from './NoMessagePane';
import {SearchPane} from './SearchPane';
import {useInboxRoute} from './useInboxRoute';

export function InboxPage(): ReactNode {
  const styles = useStyles();
  const {hasTwoPanes} = useViewerLayout();
  const {listName, messageId, openList} = useInboxRoute();

  return (
    <View style={styles.panes}>
      <Activity mode={hasTwoPanes || !messageId ? 'visible' : 'hidden'}>
        <View style={hasTwoPanes ? styles.sidePane : styles.singlePane}>
          <PageColumn>
            {listName === 'search' ? (
              <SearchPane />
            ) : (
              <InboxPane filter={listName} />
            )}
          </PageColumn>
        </View>
      </Activity>
      {messageId && (
        <MessagePane
          key={messageId}
          messageId={messageId}
          onBack={() => openList(listName)}
        />
      )}
      {!messageId && hasTwoPanes && <NoMessagePane />}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  panes: {flex: 1, flexDirection: 'row'},
  sidePane: {width: 430, borderRightWidth: 1, borderRightColor: colors.border},
  singlePane: {flex: 1},
}));
