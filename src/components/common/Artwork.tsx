import type {ReactNode} from 'react';
import {View} from 'react-native';

import {GradientView} from './GradientView';
import {Icon, type IconName} from './Icon';
import {Logo} from './Logo';
import {createThemedStyles} from '@sotto/lib/themes';

interface ArtworkProps {
  /** Replaces the logo. */
  icon?: IconName;
}

/** The two tilted tiles that illustrate empty, error and result states. */
export function Artwork({icon}: ArtworkProps): ReactNode {
  const styles = useStyles();

  return (
    <View aria-hidden style={styles.artwork}>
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
