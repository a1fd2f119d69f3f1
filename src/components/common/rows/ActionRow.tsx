import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';

import {Icon, type IconName} from '@sotto/components/common/Icon';
import {Spinner} from '@sotto/components/common/Spinner';
import {Text} from '@sotto/components/common/Text';
import {Touchable} from '@sotto/components/common/Touchable';

import {type RowContent, RowLayout} from './RowLayout';

interface ActionRowProps extends RowContent {
  onPress: () => void;
  value?: string;
  /** A chevron by default. Pass null for a row that acts in place. */
  trailingIcon?: IconName | null;
  isDisabled?: boolean;
  isLoading?: boolean;
}

export function ActionRow({
  onPress,
  value,
  trailingIcon = 'chevron-right',
  isDisabled = false,
  isLoading = false,
  ...content
}: ActionRowProps): ReactNode {
  return (
    <Touchable
      label={value === undefined ? content.label : `${content.label}, ${value}`}
      accessibilityHint={content.description}
      onPress={() => onPress()}
      disabled={isDisabled || isLoading}
      aria-busy={isLoading}>
      <RowLayout {...content}>
        {value !== undefined && (
          <Text color="textMuted" numberOfLines={1} style={styles.value}>
            {value}
          </Text>
        )}
        {isLoading && <Spinner color="textMuted" />}
        {trailingIcon && !isLoading && (
          <Icon name={trailingIcon} size={20} color="textMuted" />
        )}
      </RowLayout>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  value: {maxWidth: '45%'},
});
