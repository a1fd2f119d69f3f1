import {type ReactNode, useState} from 'react';
import {StyleSheet, View, type ViewInstance} from 'react-native';

import {useTranslation} from 'react-i18next';

import {Button} from '@sotto/components/common/Button';
import {useExclusiveMutation} from '@sotto/lib/queries/useExclusiveMutation';
import {useServices} from '@sotto/lib/services/context';
import {saveSticker, shareSticker} from '@sotto/lib/stickers/exportSticker';
import {spacing} from '@sotto/lib/themes';
import {useToast} from '@sotto/lib/toasts/context';

import {GalleryDeniedSheet} from './GalleryDeniedSheet';
import {OffscreenSticker, type OffscreenStickerProps} from './OffscreenSticker';
import type {StickerOptions} from './Sticker';

type Destination = 'gallery' | 'shareSheet';

interface ExportActionsProps {
  sticker: StickerOptions;
}

export function ExportActions({sticker}: ExportActionsProps): ReactNode {
  const {t} = useTranslation();
  const {fileStore, fontLoader, gallery, shareSheet} = useServices();
  const showToast = useToast();
  const [offscreenProps, setOffscreenProps] =
    useState<OffscreenStickerProps | null>(null);
  const [isDeniedSheetOpen, setIsDeniedSheetOpen] = useState(false);

  async function exportSticker(destination: Destination): Promise<void> {
    await fontLoader?.loadFont(sticker.design.fontFamily);
    const view = await new Promise<ViewInstance>(resolve =>
      setOffscreenProps({sticker, onReady: resolve}),
    );

    if (destination === 'shareSheet' && shareSheet) {
      await shareSticker(view, fileStore, shareSheet);
    } else if ((await saveSticker(view, fileStore, gallery)) === 'saved') {
      showToast(t('studio.export.saved'));
    } else {
      setIsDeniedSheetOpen(true);
    }
  }

  const {
    mutate: startExport,
    isPending,
    variables: lastDestination,
  } = useExclusiveMutation({
    mutationFn: exportSticker,
    meta: {isErrorToastDisabled: true},
    onMutate: () => setIsDeniedSheetOpen(false),
    onError: () => showToast(t('studio.export.failed'), 'error'),
    onSettled: () => setOffscreenProps(null),
  });

  return (
    <View style={styles.actions}>
      <Button
        label={t('studio.export.save')}
        icon="tray-arrow-down"
        variant={shareSheet ? 'secondary' : 'primary'}
        isDisabled={isPending}
        isLoading={isPending && lastDestination === 'gallery'}
        onPress={() => startExport('gallery')}
        style={styles.button}
      />
      {shareSheet && (
        <Button
          label={t('studio.export.share')}
          icon="share-variant"
          isDisabled={isPending}
          isLoading={isPending && lastDestination === 'shareSheet'}
          onPress={() => startExport('shareSheet')}
          style={styles.button}
        />
      )}
      {offscreenProps && <OffscreenSticker {...offscreenProps} />}
      <GalleryDeniedSheet
        isOpen={isDeniedSheetOpen}
        onClose={() => setIsDeniedSheetOpen(false)}
        onShare={() => startExport('shareSheet')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    padding: spacing.lg,
    paddingTop: spacing.md,
  },
  button: {flexGrow: 1, minWidth: '48%'},
});
