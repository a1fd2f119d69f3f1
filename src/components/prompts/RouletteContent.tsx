import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {useTranslation} from 'react-i18next';

import {Button} from '@sotto/components/common/Button';
import type {Prompt} from '@sotto/lib/prompts/prompts';
import {useRoulette} from '@sotto/lib/prompts/useRoulette';
import {useCopyText} from '@sotto/lib/sharing/useCopyText';
import {spacing} from '@sotto/lib/themes';
import {useIsCompactWindow} from '@sotto/lib/useIsCompactWindow';

import {CategoryChips} from './CategoryChips';
import {PromptDeck} from './PromptDeck';

export interface RouletteCallbacks {
  onMakeSticker: (text: string) => void;
  /** Renders a control at the bottom of the top card. */
  renderCardAction?: (text: string) => ReactNode;
}

interface RouletteContentProps extends RouletteCallbacks {
  prompts: Prompt[];
}

export function RouletteContent({
  prompts,
  onMakeSticker,
  renderCardAction,
}: RouletteContentProps): ReactNode {
  const {t} = useTranslation();
  const copyText = useCopyText(t('prompts.copied'));
  const [roulette, spinRoulette] = useRoulette(prompts);
  const {text} = roulette.prompt;
  const buttonStyle = useIsCompactWindow()
    ? styles.proportionalButton
    : styles.equalButton;

  return (
    <>
      <CategoryChips
        selectedCategory={roulette.category}
        onSelect={spinRoulette}
      />

      <PromptDeck roulette={roulette} action={renderCardAction?.(text)} />
      <View style={styles.actions}>
        <Button
          label={t('prompts.spin')}
          icon="dice-5"
          onPress={() => spinRoulette(roulette.category)}
        />
        <View style={styles.buttonRow}>
          <Button
            label={t('common.copy')}
            icon="content-copy"
            variant="secondary"
            onPress={() => copyText(text)}
            style={buttonStyle}
          />
          <Button
            label={t('common.makeSticker')}
            icon="sticker-emoji"
            variant="secondary"
            onPress={() => onMakeSticker(text)}
            style={buttonStyle}
          />
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  actions: {gap: spacing.md, padding: spacing.lg, paddingTop: spacing.xs},
  buttonRow: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  equalButton: {flex: 1},
  proportionalButton: {flexGrow: 1},
});
