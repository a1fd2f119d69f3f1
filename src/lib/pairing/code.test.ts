import {normalizePairingCode} from './code';

it.each(['k7m 4qx', 'K7M-4QX', ' K7M4QX\n', 'Ｋ７Ｍ４ＱＸ', 'K7M4QX9'])(
  'normalizes %j to K7M4QX',
  text => {
    expect(normalizePairingCode(text)).toBe('K7M4QX');
  },
);
