import type {FC} from 'react';

import type {SvgProps} from 'react-native-svg';

import Acid from '../../../assets/images/stickers/acid.svg';
import Arcade from '../../../assets/images/stickers/arcade.svg';
import Aurora from '../../../assets/images/stickers/aurora.svg';
import Bauhaus from '../../../assets/images/stickers/bauhaus.svg';
import Blueprint from '../../../assets/images/stickers/blueprint.svg';
import Bubblegum from '../../../assets/images/stickers/bubblegum.svg';
import CaseFile from '../../../assets/images/stickers/case-file.svg';
import Chalkboard from '../../../assets/images/stickers/chalkboard.svg';
import Checker from '../../../assets/images/stickers/checker.svg';
import Comic from '../../../assets/images/stickers/comic.svg';
import Confetti from '../../../assets/images/stickers/confetti.svg';
import Daisy from '../../../assets/images/stickers/daisy.svg';
import Daydream from '../../../assets/images/stickers/daydream.svg';
import Diner from '../../../assets/images/stickers/diner.svg';
import Editorial from '../../../assets/images/stickers/editorial.svg';
import Fern from '../../../assets/images/stickers/fern.svg';
import Groove from '../../../assets/images/stickers/groove.svg';
import Headline from '../../../assets/images/stickers/headline.svg';
import LoveLetter from '../../../assets/images/stickers/love-letter.svg';
import Mist from '../../../assets/images/stickers/mist.svg';
import Noir from '../../../assets/images/stickers/noir.svg';
import Notebook from '../../../assets/images/stickers/notebook.svg';
import Orbit from '../../../assets/images/stickers/orbit.svg';
import Saloon from '../../../assets/images/stickers/saloon.svg';
import Slime from '../../../assets/images/stickers/slime.svg';
import StickyNote from '../../../assets/images/stickers/sticky-note.svg';
import Surf from '../../../assets/images/stickers/surf.svg';
import Synthwave from '../../../assets/images/stickers/synthwave.svg';
import Tape from '../../../assets/images/stickers/tape.svg';
import Tarot from '../../../assets/images/stickers/tarot.svg';
import Terminal from '../../../assets/images/stickers/terminal.svg';
import Terracotta from '../../../assets/images/stickers/terracotta.svg';

const artworkByFileName: Record<string, FC<SvgProps>> = {
  'acid.svg': Acid,
  'arcade.svg': Arcade,
  'aurora.svg': Aurora,
  'bauhaus.svg': Bauhaus,
  'blueprint.svg': Blueprint,
  'bubblegum.svg': Bubblegum,
  'case-file.svg': CaseFile,
  'chalkboard.svg': Chalkboard,
  'checker.svg': Checker,
  'comic.svg': Comic,
  'confetti.svg': Confetti,
  'daisy.svg': Daisy,
  'daydream.svg': Daydream,
  'diner.svg': Diner,
  'editorial.svg': Editorial,
  'fern.svg': Fern,
  'groove.svg': Groove,
  'headline.svg': Headline,
  'love-letter.svg': LoveLetter,
  'mist.svg': Mist,
  'noir.svg': Noir,
  'notebook.svg': Notebook,
  'orbit.svg': Orbit,
  'saloon.svg': Saloon,
  'slime.svg': Slime,
  'sticky-note.svg': StickyNote,
  'surf.svg': Surf,
  'synthwave.svg': Synthwave,
  'tape.svg': Tape,
  'tarot.svg': Tarot,
  'terminal.svg': Terminal,
  'terracotta.svg': Terracotta,
};

export function getArtwork(fileName: string): FC<SvgProps> {
  const artwork = artworkByFileName[fileName];
  if (!artwork) {
    throw new Error(`No artwork is imported for fileName "${fileName}"`);
  }
  return artwork;
}
