import type {ReactNode} from 'react';
import {View} from 'react-native';

import {useTranslation} from 'react-i18next';

import {Icon} from '@sotto/components/common/Icon';
import {Text} from '@sotto/components/common/Text';
import {TextButton} from '@sotto/components/common/TextButton';
import {useIsOnline} from '@sotto/lib/network/useIsOnline';
import {formatSessionName} from '@sotto/lib/pairing/format';
import type {WebSession} from '@sotto/lib/queries/pairing';
import {createThemedStyles, radii, spacing} from '@sotto/lib/themes';
import {formatClockTime} from '@sotto/lib/time/format';
import {useIsCompactWindow} from '@sotto/lib/useIsCompactWindow';

interface WebSessionRowProps {
  session: WebSession;
  onRevoke: () => void;
}

export function WebSessionRow({
  session,
  onRevoke,
}: WebSessionRowProps): ReactNode {
  const {t} = useTranslation();
  const styles = useStyles();
  const isOnline = useIsOnline();
  const isCompact = useIsCompactWindow();
  const name = formatSessionName(session);

  return (
    <View style={styles.row}>
      {!isCompact && (
        <View style={styles.icon}>
          <Icon name="laptop" />
        </View>
      )}
      <View accessible style={styles.texts}>
        <Text variant="bodyStrong">{name}</Text>
        <Text variant="caption" color="textMuted">
          {t('pairing.sessions.period', {
            startTime: formatClockTime(session.createdAt),
            endTime: formatClockTime(session.expiresAt),
          })}
        </Text>
      </View>
      <TextButton
        label={t('pairing.revoke.label')}
        accessibilityLabel={t('pairing.revoke.accessibilityLabel', {name})}
        color="danger"
        onPress={onRevoke}
        isDisabled={!isOnline}
      />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.lg,
  },
  icon: {
    marginRight: spacing.md,
    padding: spacing.md,
    borderRadius: radii.field,
    backgroundColor: colors.surfaceRaised,
  },
  texts: {flex: 1, marginRight: spacing.sm},
}));
