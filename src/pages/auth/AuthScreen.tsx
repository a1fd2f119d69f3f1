import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {Button} from '@sotto/components/common/Button';
import {Screen} from '@sotto/components/common/Screen';
import {StackHeader} from '@sotto/components/common/StackHeader';
import {Text} from '@sotto/components/common/Text';
import {spacing} from '@sotto/lib/themes';
import {useIsCompactWindow} from '@sotto/lib/useIsCompactWindow';

import {RequestError} from './RequestError';

interface AuthScreenProps {
  title: string;
  description: string;
  submitLabel: string;
  onSubmit: () => void;
  isSubmitting: boolean;
  error: Error | null;
  children: ReactNode;
}

export function AuthScreen({
  title,
  description,
  submitLabel,
  onSubmit,
  isSubmitting,
  error,
  children,
}: AuthScreenProps): ReactNode {
  const isCompact = useIsCompactWindow();

  return (
    <Screen
      header={<StackHeader title={isCompact ? title : undefined} />}
      footer={
        <>
          {error && <RequestError error={error} />}
          <Button
            label={submitLabel}
            onPress={onSubmit}
            isLoading={isSubmitting}
          />
        </>
      }>
      {!isCompact && (
        <Text role="heading" variant="display">
          {title}
        </Text>
      )}
      <Text color="textMuted">{description}</Text>
      <View style={isCompact ? styles.compactFields : styles.fields}>
        {children}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fields: {gap: spacing.lg, marginTop: spacing.md},
  compactFields: {gap: spacing.md},
});
