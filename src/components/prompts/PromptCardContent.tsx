import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {useTranslation} from 'react-i18next';

import {Icon} from '@sotto/components/common/Icon';
import {Text} from '@sotto/components/common/Text';
import type {Prompt} from '@sotto/lib/prompts/prompts';
import {sizes, spacing} from '@sotto/lib/themes';
import {useIsCompactWindow} from '@sotto/lib/useIsCompactWindow';

const LONG_PROMPT_LENGTH = 64;

interface PromptCardContentProps {
  prompt: Prompt;
  action?: ReactNode;
}

export function PromptCardContent({
  prompt,
  action,
}: PromptCardContentProps): ReactNode {
  const {t} = useTranslation();
  const isCompact = useIsCompactWindow();
  const isLong = prompt.text.length > LONG_PROMPT_LENGTH;

  return (
    <View style={[styles.content, isCompact && styles.compactContent]}>
      <Text variant="captionStrong" color="onAccent">
        {t(`prompts.categories.${prompt.category}`)}
      </Text>
      <Text
        role="heading"
        variant="display"
        color="onAccent"
        style={[isLong && styles.longText, isCompact && styles.compactText]}>
        {prompt.text}
      </Text>
      <View style={styles.footer}>
        <Icon name="dice-5" size={28} color="onAccent" />
        {action}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: spacing.xs,
    padding: spacing.xl,
    paddingBottom: spacing.lg,
  },
  compactContent: {padding: spacing.lg, paddingBottom: spacing.sm},
  longText: {fontSize: 28, lineHeight: 32},
  compactText: {fontSize: 22, lineHeight: 25, letterSpacing: -0.3},
  footer: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
  },
});
