import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {useTranslation} from 'react-i18next';

import {Text} from '@sotto/components/common/Text';
import {Sheet} from '@sotto/components/sheets/Sheet';
import {useAccount} from '@sotto/lib/queries/account';
import {spacing} from '@sotto/lib/themes';

import {FreezeSection} from './FreezeSection';
import {StreakFlame} from './StreakFlame';

interface StreakSheetProps {
  isOpen: boolean;
  onClose: () => void;
}

export function StreakSheet({isOpen, onClose}: StreakSheetProps): ReactNode {
  const {t} = useTranslation();
  const {streakDays, hasRepliedToday} = useAccount();
  const title = t('streak.title', {count: streakDays});

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={title} isTitleHidden>
      <View style={styles.summary}>
        <StreakFlame dayCount={streakDays} size={84} />
        <Text role="heading" variant="display" align="center">
          {title}
        </Text>
        <Text color="textMuted" align="center">
          {t(hasRepliedToday ? 'streak.replyTomorrow' : 'streak.replyToday', {
            count: streakDays,
            nextCount: streakDays + 1,
          })}
        </Text>
      </View>
      <FreezeSection onClose={onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  summary: {alignItems: 'center', gap: spacing.xs, marginBottom: spacing.md},
});
