import type {ReactNode} from 'react';
import {View} from 'react-native';

import {useTranslation} from 'react-i18next';

import {Card} from '@sotto/components/common/Card';
import {Text} from '@sotto/components/common/Text';
import {createThemedStyles, radii, spacing} from '@sotto/lib/themes';

const STEPS = ['copyLink', 'postSticker', 'pasteLink'] as const;

export function StorySteps(): ReactNode {
  const {t} = useTranslation();
  const styles = useStyles();

  return (
    <Card>
      <Text role="heading" variant="bodyStrong">
        {t('share.story.title')}
      </Text>
      {STEPS.map((step, index) => (
        <View key={step} accessible style={styles.step}>
          <View style={styles.number}>
            <Text variant="captionStrong" color="accentText">
              {index + 1}
            </Text>
          </View>
          <Text color="textMuted" style={styles.text}>
            {t(`share.story.${step}`)}
          </Text>
        </View>
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles(colors => ({
  step: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  number: {
    minWidth: 24,
    minHeight: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.accentContainer,
  },
  text: {flex: 1, fontSize: 15},
}));
