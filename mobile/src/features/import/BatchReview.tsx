import { FlashList } from '@shopify/flash-list';
import { useDiscardEntries, useImportReview } from '@versicle/core/songImport';
import { spacing } from '@versicle/core/theme';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, commonStyles, ListSeparator, Notice, Text } from '../../ui';
import { SongEntryRow } from './SongEntryRow';
import { useImportNavigation } from './useImportNavigation';

export function BatchReview(): ReactElement {
  const { t } = useTranslation('import');
  const { openLibrary, openPreview } = useImportNavigation();
  const review = useImportReview(openLibrary);
  const discardEntries = useDiscardEntries();
  return (
    <>
      <View style={[commonStyles.row, styles.summary]}>
        <View style={commonStyles.fill}>
          <Text role="heading" variant="heading">
            {review.title}
          </Text>
          {review.summary !== '' && (
            <Text variant="caption" color="textMuted">
              {review.summary}
            </Text>
          )}
        </View>
        {review.hasSongs && (
          <Button
            label={review.toggleAllLabel}
            variant="link"
            size="small"
            onPress={review.toggleAllEntries}
          />
        )}
      </View>
      <FlashList
        data={review.entries}
        keyExtractor={entry => entry.id}
        getItemType={entry => entry.kind}
        ItemSeparatorComponent={ListSeparator}
        renderItem={({ item: entry }) =>
          entry.kind === 'song' ? (
            <SongEntryRow entry={entry} onToggle={review.toggleEntry} onPreview={openPreview} />
          ) : (
            <Notice tone="error" title={entry.fileName} message={review.describeFailure(entry)} />
          )
        }
      />
      <View>
        {review.hasSongs && (
          <Button
            label={review.saveLabel}
            isDisabled={!review.canSave}
            onPress={review.saveSelection}
          />
        )}
        <Button label={t('startAgain')} variant="muted" onPress={discardEntries} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  summary: { paddingLeft: spacing.sm },
});
