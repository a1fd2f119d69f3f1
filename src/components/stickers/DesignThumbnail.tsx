import type {ReactNode} from 'react';
import {type DimensionValue, View} from 'react-native';

import {Touchable} from '@sotto/components/common/Touchable';
import {CANVAS_ASPECT_RATIO} from '@sotto/lib/stickers/canvas';
import type {StickerDesign} from '@sotto/lib/stickers/designs';
import {useSampleFontFamily} from '@sotto/lib/stickers/useSampleFontFamily';
import {createThemedStyles} from '@sotto/lib/themes';

import {DesignText} from './DesignText';
import {StickerArtwork} from './StickerArtwork';

const SAMPLE_TEXT = 'Aa';
const SAMPLE_FONT_SCALE = 0.6;

interface DesignThumbnailProps {
  design: StickerDesign;
  width: DimensionValue;
  isSelected: boolean;
  onPress: () => void;
  /** A caption below the image. */
  children?: ReactNode;
}

export function DesignThumbnail({
  design,
  width,
  isSelected,
  onPress,
  children,
}: DesignThumbnailProps): ReactNode {
  const styles = useStyles();
  const fontFamily = useSampleFontFamily(design.fontFamily);

  return (
    <Touchable
      role="radio"
      label={design.name}
      aria-checked={isSelected}
      onPress={onPress}
      style={{width}}>
      <View
        aria-hidden
        style={[styles.ring, isSelected && styles.selectedRing]}>
        <View style={styles.image}>
          <StickerArtwork design={design} />
          <View>
            {fontFamily !== undefined && (
              <DesignText
                design={{...design, fontFamily}}
                text={SAMPLE_TEXT}
                fontSize={design.fontSize * SAMPLE_FONT_SCALE}
              />
            )}
          </View>
        </View>
      </View>
      {children}
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  ring: {
    padding: 2,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: 14,
  },
  selectedRing: {borderColor: colors.accentText},
  image: {
    aspectRatio: CANVAS_ASPECT_RATIO,
    justifyContent: 'center',
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: 10,
  },
}));
