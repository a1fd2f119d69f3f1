import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {BottomSheetModalProvider} from '@gorhom/bottom-sheet';
import {useTranslation} from 'react-i18next';
import {useLocation} from 'wouter';

import {OfflineBar} from '@sotto/components/common/OfflineBar';
import {BottomTabs} from '@sotto/components/tabs/BottomTabs';

import {getTabName, TAB_NAMES, TAB_PATHS, type ViewerTabName} from '../routes';
import {useProfileQuery} from '../session/queries';
import {useSessionSync} from '../session/useSessionSync';
import type {PairingEndReason} from '../session/useViewerSession';
import {SheetFocusTrap} from '../SheetFocusTrap';
import {useDocumentTitle} from '../useDocumentTitle';
import {useViewerLayout} from '../useViewerLayout';
import {SessionSummary} from './SessionSummary';
import {Sidebar} from './Sidebar';
import {TabPages} from './TabPages';

interface PairedLayoutProps {
  expiresAt: string;
  onEnd: (reason: PairingEndReason) => void;
}

export function PairedLayout({expiresAt, onEnd}: PairedLayoutProps): ReactNode {
  const {t} = useTranslation();
  const {hasSidebar} = useViewerLayout();
  const [path, navigate] = useLocation();
  const {data: profile} = useProfileQuery();
  const tabName = getTabName(path);

  useSessionSync(expiresAt, onEnd);
  useDocumentTitle(t(`tabs.${tabName}`));

  function selectTab(name: ViewerTabName): void {
    navigate(TAB_PATHS[name], {replace: name === tabName});
  }

  const sessionSummary = (
    <SessionSummary
      handle={profile?.handle}
      expiresAt={expiresAt}
      onUnpair={() => onEnd('signed_out')}
    />
  );

  return (
    <BottomSheetModalProvider>
      <SheetFocusTrap />
      <OfflineBar />
      {!hasSidebar && <View role="banner">{sessionSummary}</View>}
      <View style={styles.columns}>
        {hasSidebar && (
          <Sidebar
            selectedName={tabName}
            onSelect={selectTab}
            footer={sessionSummary}
          />
        )}
        <View role="main" style={styles.main}>
          <TabPages selectedName={tabName} />
        </View>
      </View>
      {!hasSidebar && (
        <View role="navigation">
          <BottomTabs
            tabNames={TAB_NAMES}
            selectedName={tabName}
            onSelect={selectTab}
          />
        </View>
      )}
    </BottomSheetModalProvider>
  );
}

const styles = StyleSheet.create({
  columns: {flex: 1, flexDirection: 'row'},
  main: {flex: 1},
});
