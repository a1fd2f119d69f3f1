import type {ReactNode} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';

import {type CardDepth, DeckCard} from './DeckCard';
import {PromptCardContent} from './PromptCardContent';
import type {RouletteState} from '@sotto/lib/prompts/useRoulette';
import {brandColors} from '@sotto/lib/themes';

const CARD_COLORS = [brandColors.yellow, brandColors.blue, brandColors.violet];
const DEPTHS_BACK_TO_FRONT: CardDepth[] = [2, 1, 0, -1];
const MAX_DECK_SIZE = 400;

interface PromptDeckProps {
  roulette: RouletteState;
  action: ReactNode;
}

/** A card keeps its key as a spin changes its depth, so it animates toward the top and then away. */
export function PromptDeck({roulette, action}: PromptDeckProps): ReactNode {
  const {fontScale} = useWindowDimensions();
  const {prompt, previousPrompt, spinCount} = roulette;

  return (
    <View style={[styles.deck, {maxHeight: MAX_DECK_SIZE * fontScale ** 2}]}>
      {DEPTHS_BACK_TO_FRONT.map(depth => (
        <DeckCard
          key={spinCount + depth}
          depth={depth}
          color={CARD_COLORS[(spinCount + depth) % CARD_COLORS.length]}>
          {depth === 0 && <PromptCardContent prompt={prompt} action={action} />}
          {depth === -1 && previousPrompt && (
            <PromptCardContent prompt={previousPrompt} />
          )}
        </DeckCard>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  deck: {flexGrow: 1, width: '100%', maxWidth: MAX_DECK_SIZE},
});
