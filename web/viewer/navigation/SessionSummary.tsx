import type {ReactNode} from 'react';
import {View} from 'react-native';

import {isSameDay} from 'date-fns/isSameDay';
import {useTranslation} from 'react-i18next';

import {Text} from '@sotto/components/common/Text';
import {TextButton} from '@sotto/components/common/TextButton';
import {createThemedStyles, radii, spacing} from '@sotto/lib/themes';
import {formatClockTime} from '@sotto/lib/time/format';
import {useNow} from '@sotto/lib/time/useNow';

import {useViewerLayout} from '../useViewerLayout';

interface SessionSummaryProps {
  /** Undefined until the profile has loaded. */
  handle: string | undefined;
  expiresAt: string;
  onUnpair: () => void;
}

/** A card in the sidebar, or a bar at the top of a narrow window. */
export function SessionSummary({
  handle,
  expiresAt,
  onUnpair,
}: SessionSummaryProps): ReactNode {
  const {t} = useTranslation();
  const styles = useStyles();
  const {hasSidebar} = useViewerLayout();
  const day = isSameDay(expiresAt, useNow()) ? 'today' : 'tomorrow';

  const time = formatClockTime(expiresAt);

  return (
    <View style={[styles.summary, hasSidebar ? styles.card : styles.bar]}>
      <View style={styles.texts}>
        <Text variant="captionStrong">
          {handle
            ? t('viewer.session.title', {handle})
            : t('viewer.session.loadingTitle')}
        </Text>
        <Text variant="caption" color="textMuted">
          {t(`viewer.session.until.${day}`, {time})}
        </Text>
      </View>
      <TextButton label={t('viewer.session.unpair')} onPress={onUnpair} />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  summary: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    backgroundColor: colors.surface,
  },
  card: {
    alignItems: 'flex-start',
    paddingTop: spacing.lg,
    borderRadius: radii.card,
  },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  texts: {
    flexShrink: 1,
    maxWidth: '100%',
    gap: 2,
    paddingHorizontal: spacing.xs,
  },
}));
