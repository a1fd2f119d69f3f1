import {type ReactNode, useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {useIsFocused} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {Touchable} from '@sotto/components/common/Touchable';
import {useAccount} from '@sotto/lib/queries/account';
import {radii, spacing} from '@sotto/lib/themes';

import {StreakPill} from './StreakPill';
import {StreakSheet} from './StreakSheet';

export function StreakCounter(): ReactNode {
  const {t} = useTranslation();
  const {streakDays} = useAccount();
  const isFocused = useIsFocused();
  const [dayCount, setDayCount] = useState(streakDays);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  // A reply extends the streak on another screen, so the animation waits until this one is visible.
  if (isFocused && dayCount !== streakDays) {
    setDayCount(streakDays);
  }

  return (
    <>
      <Touchable
        label={t('streak.title', {count: dayCount})}
        accessibilityHint={t('streak.openHint')}
        onPress={() => setIsSheetOpen(true)}
        style={styles.button}>
        <View aria-hidden>
          <StreakPill dayCount={dayCount} />
        </View>
      </Touchable>
      <StreakSheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </>
  );
}

const styles = StyleSheet.create({
  button: {padding: spacing.xs, borderRadius: radii.round},
});
