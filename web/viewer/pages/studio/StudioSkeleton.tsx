import type {ReactNode} from 'react';
import {View} from 'react-native';

import {useTranslation} from 'react-i18next';

import {Skeleton} from '@sotto/components/common/Skeleton';
import {SkeletonBlock} from '@sotto/components/common/SkeletonBlock';
import {TabHeader} from '@sotto/components/common/TabHeader';
import {CANVAS_ASPECT_RATIO} from '@sotto/lib/stickers/canvas';
import {createThemedStyles, radii, sizes, spacing} from '@sotto/lib/themes';

import {useViewerLayout} from '../../useViewerLayout';
import {FullHeightPage} from '../FullHeightPage';
import {MAX_STUDIO_WIDTH} from './studioWidth';

export function StudioSkeleton(): ReactNode {
  const {t} = useTranslation();
  const styles = useStyles();
  const {hasTwoPanes} = useViewerLayout();

  return (
    <FullHeightPage maxWidth={MAX_STUDIO_WIDTH}>
      <TabHeader title={t('studio.title')} />
      <Skeleton style={[styles.skeleton, hasTwoPanes && styles.columns]}>
        <View style={styles.preview}>
          <View style={styles.sticker} />
        </View>
        <View style={[styles.controls, hasTwoPanes && styles.sideControls]}>
          <View style={styles.designs} />
          <SkeletonBlock height={sizes.button} />
        </View>
      </Skeleton>
    </FullHeightPage>
  );
}

const useStyles = createThemedStyles(colors => ({
  skeleton: {flex: 1, gap: spacing.xl, padding: spacing.lg},
  columns: {flexDirection: 'row', paddingVertical: spacing.xxl},
  preview: {flex: 1, alignItems: 'center'},
  sticker: {
    flex: 1,
    maxWidth: '100%',
    aspectRatio: CANVAS_ASPECT_RATIO,
    borderRadius: radii.card,
    backgroundColor: colors.surfaceRaised,
  },
  controls: {gap: spacing.lg},
  sideControls: {width: '54%'},
  designs: {
    flexGrow: 1,
    minHeight: 80,
    borderRadius: radii.card,
    backgroundColor: colors.surfaceRaised,
  },
}));
