import type {ReactNode} from 'react';

import {CheckMark} from '@sotto/components/common/CheckMark';
import {Touchable} from '@sotto/components/common/Touchable';

import {type RowContent, RowLayout} from './RowLayout';

interface RadioRowProps extends RowContent {
  isSelected: boolean;
  onSelect: () => void;
  isDisabled?: boolean;
}

export function RadioRow({
  isSelected,
  onSelect,
  isDisabled,
  ...content
}: RadioRowProps): ReactNode {
  return (
    <Touchable
      role="radio"
      label={content.label}
      accessibilityHint={content.description}
      aria-checked={isSelected}
      onPress={() => onSelect()}
      disabled={isDisabled}>
      <RowLayout {...content}>
        <CheckMark isChecked={isSelected} />
      </RowLayout>
    </Touchable>
  );
}
