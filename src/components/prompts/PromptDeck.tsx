import type {ReactNode} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';

import type {RouletteState} from '@sotto/lib/prompts/useRoulette';
import {brandColors, spacing} from '@sotto/lib/themes';
import {useLayoutSize} from '@sotto/lib/useLayoutSize';

import {type CardDepth, DeckCard} from './DeckCard';
import {PromptCardContent} from './PromptCardContent';

const CARD_COLORS = [brandColors.yellow, brandColors.blue, brandColors.violet];
const DEPTHS_BACK_TO_FRONT: CardDepth[] = [2, 1, 0, -1];
const DECK_SIZE = 400;

interface PromptDeckProps {
  roulette: RouletteState;
  action: ReactNode;
}

/** A card keeps its key as a spin changes its depth, so it animates toward the top and then away. */
export function PromptDeck({roulette, action}: PromptDeckProps): ReactNode {
  const [{height}, handleLayout] = useLayoutSize();
  const minHeight = Math.min(DECK_SIZE, height - 2 * spacing.lg);
  const {prompt, previousPrompt, spinCount} = roulette;

  return (
    <ScrollView
      alwaysBounceVertical={false}
      onLayout={handleLayout}
      contentContainerStyle={styles.content}>
      <View style={[styles.deck, height > 0 && {minHeight}]}>
        {DEPTHS_BACK_TO_FRONT.map(depth => (
          <DeckCard
            key={spinCount + depth}
            depth={depth}
            color={CARD_COLORS[(spinCount + depth) % CARD_COLORS.length]}>
            {depth === 0 && (
              <PromptCardContent prompt={prompt} action={action} />
            )}
            {depth === -1 && previousPrompt && (
              <PromptCardContent prompt={previousPrompt} />
            )}
          </DeckCard>
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xxl,
    paddingVertical: spacing.lg,
    overflow: 'hidden',
  },
  deck: {width: '100%', maxWidth: DECK_SIZE, minHeight: DECK_SIZE},
});
