import type {ReactNode} from 'react';
import {View} from 'react-native';

import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {ActionRow} from '@sotto/components/common/rows/ActionRow';
import {useNotificationStatus} from '@sotto/lib/queries/notifications';
import {createThemedStyles} from '@sotto/lib/themes';

import {NotificationsSwitch} from './NotificationsSwitch';

export function NotificationsRow(): ReactNode {
  const {t} = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const status = useNotificationStatus();

  return (
    <View>
      <NotificationsSwitch />
      {status === 'on' && (
        <View style={styles.options}>
          <ActionRow
            icon="bell-cog-outline"
            label={t('notifications.options')}
            onPress={() => navigation.navigate('Notifications')}
          />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  options: {borderTopWidth: 1, borderTopColor: colors.border},
}));
