import {type ReactNode, useState} from 'react';

import {useTranslation} from 'react-i18next';

import {Button} from '@sotto/components/common/Button';
import {Hint} from '@sotto/components/common/Hint';
import {OfflineHint} from '@sotto/components/common/OfflineHint';
import {RadioRow} from '@sotto/components/common/rows/RadioRow';
import {RowGroup} from '@sotto/components/common/rows/RowGroup';
import {SwitchRow} from '@sotto/components/common/rows/SwitchRow';
import {useIsOnline} from '@sotto/lib/network/useIsOnline';
import {useIsSenderBlocked} from '@sotto/lib/queries/blocks';
import {
  REPORT_REASONS,
  type ReportReason,
  useReportMessage,
} from '@sotto/lib/queries/reports';
import {useToast} from '@sotto/lib/toasts/context';

import {Sheet} from './Sheet';

interface ReportMessageSheetProps {
  messageId: string;
  isOpen: boolean;
  onClose: () => void;
  onReported?: () => void;
}

export function ReportMessageSheet({
  messageId,
  isOpen,
  onClose,
  onReported,
}: ReportMessageSheetProps): ReactNode {
  const {t} = useTranslation();
  const showToast = useToast();
  const isOnline = useIsOnline();
  const reportMessage = useReportMessage(messageId);
  const isSenderBlocked = useIsSenderBlocked(messageId);
  const [selectedReason, setSelectedReason] = useState<ReportReason>();
  const [shouldBlock, setShouldBlock] = useState(false);
  const isSubmitting = reportMessage.isPending;

  function handleReported(): void {
    showToast(t(shouldBlock ? 'report.doneAndBlocked' : 'report.done'));
    onClose();
    onReported?.();
  }

  function submitReport(reason: ReportReason): void {
    reportMessage.mutate({reason, shouldBlock}, {onSuccess: handleReported});
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('report.title')}
      description={t('report.description')}>
      <RowGroup role="radiogroup">
        {REPORT_REASONS.map(reason => (
          <RadioRow
            key={reason}
            label={t(`report.reasons.${reason}.label`)}
            description={t(`report.reasons.${reason}.description`)}
            isSelected={reason === selectedReason}
            onSelect={() => setSelectedReason(reason)}
            isDisabled={isSubmitting}
          />
        ))}
      </RowGroup>
      <RowGroup>
        <SwitchRow
          label={t('report.block.label')}
          description={t('report.block.description')}
          isOn={shouldBlock || isSenderBlocked}
          onChange={setShouldBlock}
          isDisabled={isSubmitting || isSenderBlocked}
        />
      </RowGroup>
      {selectedReason === 'threat' && (
        <Hint icon="phone-alert-outline" text={t('report.emergencyHint')} />
      )}
      <OfflineHint text={t('report.offlineHint')} />
      <Button
        label={t('report.submit')}
        onPress={() => selectedReason && submitReport(selectedReason)}
        isDisabled={!isOnline || selectedReason === undefined}
        isLoading={isSubmitting}
      />
    </Sheet>
  );
}
