import type {ReactNode} from 'react';
import {View} from 'react-native';

import {createThemedStyles} from '@sotto/lib/themes';
import {useIsCompactWindow} from '@sotto/lib/useIsCompactWindow';

import {GradientView} from './GradientView';
import {Icon, type IconName} from './Icon';
import {Logo} from './Logo';

interface ArtworkProps {
  /** Replaces the logo. */
  icon?: IconName;
}

/** The two tilted tiles that illustrate empty, error and result states. */
export function Artwork({icon}: ArtworkProps): ReactNode {
  const styles = useStyles();
  const isCompact = useIsCompactWindow();

  return (
    <View
      aria-hidden
      style={[styles.artwork, isCompact && styles.compactArtwork]}>
      <View style={styles.backTile} />
      <GradientView style={styles.frontTile}>
        {icon ? (
          <Icon name={icon} size={56} color="onAccent" />
        ) : (
          <Logo size={56} />
        )}
      </GradientView>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  artwork: {width: 172, height: 140, alignSelf: 'center'},
  compactArtwork: {marginVertical: -34, transform: [{scale: 0.55}]},
  backTile: {
    position: 'absolute',
    top: 22,
    left: 6,
    width: 108,
    height: 108,
    borderRadius: 32,
    backgroundColor: colors.surfaceRaised,
    transform: [{rotate: '-14deg'}],
  },
  frontTile: {
    position: 'absolute',
    top: 8,
    right: 6,
    width: 118,
    height: 118,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 34,
    transform: [{rotate: '8deg'}],
  },
}));
