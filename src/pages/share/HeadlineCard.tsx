import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';

import {GradientView} from '@sotto/components/common/GradientView';
import {Logo} from '@sotto/components/common/Logo';
import {Text} from '@sotto/components/common/Text';
import {countCharacters} from '@sotto/lib/text';
import {radii, spacing} from '@sotto/lib/themes';

const LONG_HEADLINE_LENGTH = 60;

interface HeadlineCardProps {
  handle: string;
  headline: string;
  children?: ReactNode;
}

export function HeadlineCard({
  handle,
  headline,
  children,
}: HeadlineCardProps): ReactNode {
  const isLong = countCharacters(headline) > LONG_HEADLINE_LENGTH;

  return (
    <GradientView style={styles.card}>
      <Logo size={44} />
      <Text
        variant="bodyStrong"
        color="onAccent"
        align="center"
        style={styles.text}>
        @{handle}
      </Text>
      <Text
        variant="title"
        color="onAccent"
        align="center"
        style={[styles.text, isLong && styles.longHeadline]}>
        {headline}
      </Text>
      {children}
    </GradientView>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.xl,
    borderRadius: radii.sheet,
  },
  text: {alignSelf: 'stretch'},
  longHeadline: {fontSize: 18, lineHeight: 22},
});
