import {type ReactNode, useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {FlashList} from '@shopify/flash-list';
import {useTranslation} from 'react-i18next';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {Button} from '@sotto/components/common/Button';
import {Card} from '@sotto/components/common/Card';
import {ActionRow} from '@sotto/components/common/rows/ActionRow';
import {RowGroup} from '@sotto/components/common/rows/RowGroup';
import {Text} from '@sotto/components/common/Text';
import {Sheet} from '@sotto/components/sheets/Sheet';
import type {LicenseNotice} from '@sotto/lib/queries/licenses';
import {collapseWhitespace} from '@sotto/lib/text';
import {spacing} from '@sotto/lib/themes';

interface LicenseListProps {
  notices: LicenseNotice[];
}

/** License files are wrapped at 80 columns, which is wider than a phone. */
function unwrapParagraphs(text: string): string {
  return text
    .split(/\n\s*\n/)
    .map(paragraph => collapseWhitespace(paragraph.trim()))
    .join('\n\n');
}

export function LicenseList({notices}: LicenseListProps): ReactNode {
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  const [selectedNotice, setSelectedNotice] = useState<LicenseNotice>();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function openNotice(notice: LicenseNotice): void {
    setSelectedNotice(notice);
    setIsSheetOpen(true);
  }

  return (
    <>
      <FlashList
        data={notices}
        renderItem={({item: notice}) => (
          <View style={styles.row}>
            <RowGroup>
              <ActionRow
                label={notice.name}
                description={notice.license}
                onPress={() => openNotice(notice)}
              />
            </RowGroup>
          </View>
        )}
        ListHeaderComponent={
          <Text color="textMuted" style={styles.description}>
            {t('licenses.description')}
          </Text>
        }
        contentContainerStyle={[styles.content, {paddingBottom: insets.bottom}]}
      />
      {selectedNotice && (
        <Sheet
          isOpen={isSheetOpen}
          onClose={() => setIsSheetOpen(false)}
          title={selectedNotice.name}
          description={selectedNotice.license}>
          <Card>
            <Text variant="caption">
              {unwrapParagraphs(selectedNotice.text)}
            </Text>
          </Card>
          <Button
            label={t('licenses.close')}
            variant="secondary"
            onPress={() => setIsSheetOpen(false)}
          />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: {paddingHorizontal: spacing.lg, paddingTop: spacing.sm},
  description: {marginBottom: spacing.md},
  row: {paddingBottom: spacing.sm},
});
