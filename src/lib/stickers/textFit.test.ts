import {getDesign} from './designs';
import {
  advanceTextFit,
  formatText,
  getMaxFontSize,
  getUnbreakableWords,
  startTextFit,
  type TextFit,
} from './textFit';

const MAX_FONT_SIZE = 40;

function completeTextFit(
  isOverflowing: (fit: TextFit) => boolean,
  fit = startTextFit(MAX_FONT_SIZE),
): TextFit {
  return fit.isFinal
    ? fit
    : completeTextFit(isOverflowing, advanceTextFit(fit, isOverflowing(fit)));
}

describe('the font size search', () => {
  it.each([10, 11, 25, 39, 40])(
    'finds %i as the largest size that fits',
    expectedSize => {
      const fit = completeTextFit(({fontSize}) => fontSize > expectedSize);

      expect(fit.fontSize).toBe(expectedSize);
    },
  );

  it('measures once when the maximum size fits', () => {
    const isOverflowing = jest.fn(() => false);

    completeTextFit(isOverflowing);

    expect(isOverflowing).toHaveBeenCalledTimes(1);
  });

  it('keeps line breaks that fit at 10 units', () => {
    const fit = completeTextFit(({fontSize}) => fontSize > 10);

    expect(formatText('one\n\ntwo', fit.layout)).toBe('one\n\ntwo');
  });

  it('turns line breaks into spaces before it adds a panel', () => {
    const fit = completeTextFit(({layout}) => layout.hasLineBreaks);

    expect(formatText('one\n\ntwo', fit.layout)).toBe('one two');
    expect(fit.layout.panelFrame).toBeNull();
  });

  it('adds a panel for text that would fall under 10 units', () => {
    const fit = completeTextFit(({fontSize}) => fontSize > 9);

    expect(fit.layout.panelFrame).not.toBeNull();
    expect(fit.fontSize).toBe(9);
  });

  it('ends at the minimum size when nothing fits', () => {
    expect(completeTextFit(() => true).fontSize).toBe(1);
  });
});

describe('getMaxFontSize', () => {
  it.each([
    {length: 1, expectedSize: 75},
    {length: 10, expectedSize: 49},
    {length: 43, expectedSize: 30},
    {length: 500, expectedSize: 30},
  ])(
    'is $expectedSize for $length emoji in a design of size 30',
    ({length, expectedSize}) => {
      const design = {...getDesign(0), fontSize: 30};

      expect(
        getMaxFontSize(design, {text: '😀'.repeat(length), replyText: null}),
      ).toBe(expectedSize);
    },
  );
});

describe('getUnbreakableWords', () => {
  it('lists the distinct words of the text and the reply', () => {
    expect(
      getUnbreakableWords({text: 'tea or\ncoffee', replyText: 'green tea'}),
    ).toEqual(['tea', 'or', 'coffee', 'green']);
  });

  it.each([
    ['a 500-letter word', 'W'.repeat(500)],
    ['Japanese', '好きな映画は'],
    ['emoji', '😀😀😀'],
  ])('lets %s wrap', (_name, text) => {
    expect(getUnbreakableWords({text, replyText: null})).toEqual([]);
  });
});
