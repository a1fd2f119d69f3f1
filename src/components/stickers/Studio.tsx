import type {ReactNode} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';

import {useTranslation} from 'react-i18next';

import {TabHeader} from '@sotto/components/common/TabHeader';
import {useServices} from '@sotto/lib/services/context';
import {getDesign} from '@sotto/lib/stickers/designs';
import type {StickerSource} from '@sotto/lib/stickers/stickerSource';
import {useContentSelection} from '@sotto/lib/stickers/useContentSelection';
import {useStoredState} from '@sotto/lib/storage/useStoredState';
import {spacing} from '@sotto/lib/themes';
import {useLayoutSize} from '@sotto/lib/useLayoutSize';

import {ContentMenu} from './ContentMenu';
import {CustomTextEditor} from './CustomTextEditor';
import {DesignPicker} from './DesignPicker';
import {ExportActions} from './ExportActions';
import {StickerPreview} from './StickerPreview';
import {StickerTools} from './StickerTools';

const DEFAULT_SOURCE: StickerSource = {kind: 'link'};
const MIN_TWO_COLUMN_WIDTH = 900;

interface StudioProps {
  link: string;
  /** The send page's headline, or null for the default. */
  headline: string | null;
  /** Compared by identity: a new object replaces the text on the sticker. */
  source?: StickerSource;
}

/** Fills its parent, and has its own header. */
export function Studio({
  link,
  headline,
  source = DEFAULT_SOURCE,
}: StudioProps): ReactNode {
  const {t} = useTranslation();
  const {deviceStore} = useServices();
  const [designIndex, setDesignIndex] = useStoredState(
    deviceStore,
    'stickerDesignIndex',
    0,
  );
  const [isLinkShown, setIsLinkShown] = useStoredState(
    deviceStore,
    'isStickerLinkShown',
    true,
  );
  const {
    options,
    content,
    selectKind,
    customText,
    setCustomText,
    isEditing,
    stopEditing,
  } = useContentSelection(source, headline);
  const [{width}, handleLayout] = useLayoutSize();
  const hasTwoColumns = width >= MIN_TWO_COLUMN_WIDTH;
  const sticker = {
    design: getDesign(designIndex),
    content,
    link: isLinkShown ? link : null,
  };

  return (
    <View onLayout={handleLayout} style={styles.fill}>
      <TabHeader title={t('studio.title')}>
        <ContentMenu
          options={options}
          selectedKind={content.kind}
          onSelect={selectKind}
        />
      </TabHeader>
      <ScrollView
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={hasTwoColumns ? styles.columns : styles.column}>
        <View style={[styles.fill, !isEditing && styles.regularPreview]}>
          <StickerPreview
            content={content}
            link={sticker.link}
            selectedIndex={designIndex}
            onSelect={setDesignIndex}>
            {!isEditing && (
              <StickerTools
                isLinkShown={isLinkShown}
                onChangeLinkShown={setIsLinkShown}
                onType={() => selectKind('custom')}
              />
            )}
          </StickerPreview>
        </View>
        <View style={hasTwoColumns && styles.sidePanel}>
          {isEditing ? (
            <CustomTextEditor
              text={customText}
              onChangeText={setCustomText}
              onDone={stopEditing}
            />
          ) : (
            <>
              <DesignPicker
                isExpanded={hasTwoColumns}
                selectedIndex={designIndex}
                onSelect={setDesignIndex}
              />
              <ExportActions sticker={sticker} />
            </>
          )}
        </View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  column: {flexGrow: 1},
  columns: {flex: 1, flexDirection: 'row', paddingBottom: spacing.lg},
  // With large text the page scrolls. While editing, the preview shrinks above the keyboard instead.
  regularPreview: {minHeight: 160},
  sidePanel: {width: 560},
});
