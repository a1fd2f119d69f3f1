import type {ReactNode} from 'react';
import {View} from 'react-native';

import {Trans, useTranslation} from 'react-i18next';

import {CodeCells} from '@sotto/components/common/CodeCells';
import {Text} from '@sotto/components/common/Text';
import {PAIRING_CODE_LIFETIME_SECONDS} from '@sotto/lib/pairing/code';
import {formatCountdown} from '@sotto/lib/pairing/format';
import {useWebsiteUrl} from '@sotto/lib/queries/serverInfo';
import {formatLink} from '@sotto/lib/text';
import {createThemedStyles, radii} from '@sotto/lib/themes';

interface ActiveCodeProps {
  code: string;
  remainingSeconds: number;
}

export function ActiveCode({
  code,
  remainingSeconds,
}: ActiveCodeProps): ReactNode {
  const {t} = useTranslation();
  const styles = useStyles();
  const websiteUrl = useWebsiteUrl();
  const remainingPercent =
    (100 * remainingSeconds) / PAIRING_CODE_LIFETIME_SECONDS;

  return (
    <>
      <Text color="textMuted" align="center">
        <Trans
          i18nKey="pairing.instructions"
          values={{address: formatLink(`${websiteUrl}/pair`)}}
          components={{strong: <Text variant="bodyStrong" />}}
        />
      </Text>
      <View
        accessible
        role="img"
        aria-label={t('pairing.codeLabel', {characters: [...code].join(' ')})}>
        <CodeCells code={code} length={code.length} />
      </View>
      <View style={styles.track}>
        <View style={[styles.progress, {width: `${remainingPercent}%`}]} />
      </View>
      <Text variant="caption" color="textMuted" align="center">
        <Trans
          i18nKey="pairing.countdown"
          values={{duration: formatCountdown(remainingSeconds)}}
          components={{
            strong: <Text variant="captionStrong" style={styles.duration} />,
          }}
        />
      </Text>
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  track: {borderRadius: radii.round, backgroundColor: colors.surfaceRaised},
  progress: {
    height: 6,
    borderRadius: radii.round,
    backgroundColor: colors.accent,
  },
  duration: {fontVariant: ['tabular-nums']},
}));
