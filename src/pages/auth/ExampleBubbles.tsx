import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {useTranslation} from 'react-i18next';

import {Text} from '@sotto/components/common/Text';
import {brandColors, radii, spacing} from '@sotto/lib/themes';

const EXAMPLES = ['travel', 'compliment', 'movie'] as const;

interface ExampleBubblesProps {
  isCompact: boolean;
}

export function ExampleBubbles({isCompact}: ExampleBubblesProps): ReactNode {
  const {t} = useTranslation();

  return (
    <View aria-hidden style={styles.bubbles}>
      {EXAMPLES.map(example => (
        <View
          key={example}
          style={[
            styles.bubble,
            styles[example],
            isCompact && styles.compactBubble,
          ]}>
          <Text
            variant="title"
            color="onAccent"
            allowFontScaling={false}
            style={isCompact ? styles.compactText : styles.text}>
            {t(`welcome.examples.${example}`)}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bubbles: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 400,
    alignSelf: 'center',
    justifyContent: 'center',
  },
  bubble: {
    maxWidth: '80%',
    alignSelf: 'flex-start',
    paddingHorizontal: 20,
    paddingVertical: 18,
    borderRadius: radii.sheet,
    borderBottomLeftRadius: radii.bubbleTail,
  },
  compactBubble: {
    marginTop: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: 7,
    borderRadius: radii.card,
  },
  travel: {
    marginLeft: spacing.sm,
    backgroundColor: brandColors.teal,
    transform: [{rotate: '-5deg'}],
  },
  compliment: {
    alignSelf: 'flex-end',
    marginTop: 10,
    marginRight: spacing.xs,
    backgroundColor: brandColors.violet,
    transform: [{rotate: '4deg'}],
  },
  movie: {
    marginTop: 20,
    marginLeft: spacing.xxl,
    backgroundColor: brandColors.yellow,
    transform: [{rotate: '-3deg'}],
  },
  text: {fontSize: 21, lineHeight: 25},
  compactText: {fontSize: 16, lineHeight: 19},
});
