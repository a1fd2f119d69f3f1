import {existsSync} from 'node:fs';

import {getArtwork} from './artwork';
import {stickerDesigns} from './designs';

it.each(['id', 'name', 'fontFamily', 'background'] as const)(
  'gives each of the 32 designs its own %s',
  field => {
    expect(new Set(stickerDesigns.map(design => design[field])).size).toBe(32);
  },
);

it.each(stickerDesigns)('bundles the font of $name', ({fontFamily}) => {
  expect(existsSync(`assets/fonts/${fontFamily}.ttf`)).toBe(true);
});

it.each(stickerDesigns)('imports the artwork of $name', ({background}) => {
  expect(getArtwork(background)).toBeInstanceOf(Function);
});
