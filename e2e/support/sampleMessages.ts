export const SAMPLE_MESSAGES = [
  {text: 'What song have you had on repeat this week?', ageMinutes: 2},
  {text: 'Be honest, who taught you to cook like that? 🍝', ageMinutes: 18},
  {
    text: 'Fav movie?',
    ageMinutes: 180,
    read: true,
    reply: 'Dune. I’ve seen it six times and I regret nothing.',
  },
  {
    text: 'If you could move anywhere tomorrow, where would you go?',
    ageMinutes: 1500,
    read: true,
  },
  {
    text: 'Your talk made my whole week',
    ageMinutes: 4400,
    read: true,
    reply: 'And this made mine.',
  },
];

export const LONGEST_TEXTS = {
  'one word': 'W'.repeat(500),
  'many lines': 'a\n'.repeat(200).trim(),
  emoji: '😀'.repeat(500),
  arabic: '😀 ما فيلمك المفضل؟',
  japanese: '好きな映画は？',
};

export const MARKUP_TEXT =
  '<script>alert(1)</script> {{7*7}} $t(common.back) 100%_';

/** Returns "`prefix` 1" to "`prefix` `textCount`". */
export function createNumberedTexts(
  prefix: string,
  textCount: number,
): string[] {
  return Array.from(
    {length: textCount},
    (_, index) => `${prefix} ${index + 1}`,
  );
}
