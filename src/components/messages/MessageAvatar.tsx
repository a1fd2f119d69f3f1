import type {ReactNode} from 'react';
import {View} from 'react-native';

import {GradientView} from '@sotto/components/common/GradientView';
import {Logo} from '@sotto/components/common/Logo';
import {createThemedStyles, radii} from '@sotto/lib/themes';

export const AVATAR_SIZE = 48;

interface MessageAvatarProps {
  isRead: boolean;
}

export function MessageAvatar({isRead}: MessageAvatarProps): ReactNode {
  const styles = useStyles();
  const Background = isRead ? View : GradientView;

  return (
    <Background style={styles.avatar}>
      <Logo size={24} color={isRead ? 'textMuted' : 'onAccent'} />
    </Background>
  );
}

const useStyles = createThemedStyles(colors => ({
  avatar: {
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.field,
    backgroundColor: colors.surfaceRaised,
  },
}));
