import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import SearchX from 'lucide-react-native/icons/search-x';
import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { BOTTOM_FADE_HEIGHT, BottomFade } from './BottomFade';
import { commonStyles } from './commonStyles';
import { ListSeparator } from './ListRow';
import { EmptyState, LoadingState } from './ScreenStates';

interface RowListProps<Row> extends Pick<FlashListProps<Row>, 'renderItem' | 'keyExtractor'> {
  rows: Row[];
  /** The search that produced `rows`. */
  query: string;
  /** Whether the search may still find more rows. */
  isPartial?: boolean;
  /** Shown if there is neither a row nor a query. */
  emptyState: ReactElement;
}

/** A virtualised list of search results, with its empty and loading states. */
export function RowList<Row>({
  rows,
  query,
  isPartial = false,
  emptyState,
  ...listProps
}: RowListProps<Row>): ReactElement {
  const { t } = useTranslation('library');
  const listRef = useRef<FlashListRef<Row>>(null);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query]);

  const loadingState = isPartial ? <LoadingState message={t('searchingLyrics')} /> : null;
  if (rows.length === 0) {
    const noMatches = (
      <EmptyState icon={SearchX} title={t('noMatchesTitle')} message={t('noMatchesMessage')} />
    );
    return (
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.empty}>
        {query.trim() === '' ? emptyState : (loadingState ?? noMatches)}
      </ScrollView>
    );
  }
  return (
    <View style={commonStyles.fill}>
      <FlashList
        {...listProps}
        ref={listRef}
        data={rows}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        ItemSeparatorComponent={ListSeparator}
        ListFooterComponent={loadingState}
        contentContainerStyle={styles.rows}
      />
      <BottomFade />
    </View>
  );
}

const styles = StyleSheet.create({
  empty: { flexGrow: 1 },
  rows: { paddingBottom: BOTTOM_FADE_HEIGHT },
});
