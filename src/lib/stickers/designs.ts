import designRows from '../../../assets/data/sticker-designs.json';

export interface StickerDesign {
  id: number;
  name: string;
  fontFamily: string;
  /** The file name of the artwork. */
  background: string;
  textColor: string;
  /** Contrasts with `textColor`. Fills the panel behind long text, and the letters of a reply. */
  panelColor: string;
  /** In canvas units, for a question of typical length. */
  fontSize: number;
  lineHeightRatio: number;
}

export interface DesignSelection {
  selectedIndex: number;
  onSelect: (index: number) => void;
}

export const stickerDesigns: StickerDesign[] = designRows;

export function getDesign(index: number): StickerDesign {
  const design = stickerDesigns[index];
  if (!design) {
    throw new RangeError(
      `index must be from 0 to ${stickerDesigns.length - 1}, got ${index}`,
    );
  }
  return design;
}
