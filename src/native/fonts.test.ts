import {readdirSync, readFileSync} from 'node:fs';

it('lists every bundled font in Info.plist', () => {
  const expectedPaths = readdirSync('assets/fonts')
    .filter(fileName => fileName.endsWith('.ttf'))
    .map(fileName => `fonts/${fileName}`);

  const listedPaths = readFileSync('ios/Sotto/Info.plist', 'utf8').match(
    /fonts\/.+\.ttf/g,
  );

  expect(new Set(listedPaths)).toEqual(new Set(expectedPaths));
});
