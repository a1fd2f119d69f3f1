import type {ReactNode} from 'react';

import {useNavigation} from '@react-navigation/native';

import {BackHeader, type BackHeaderProps} from './BackHeader';

export function StackHeader(props: Omit<BackHeaderProps, 'onBack'>): ReactNode {
  const navigation = useNavigation();

  return <BackHeader onBack={navigation.goBack} {...props} />;
}
