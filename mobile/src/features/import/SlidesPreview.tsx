import type { ImportPreview } from '@versicle/core/songImport';
import { colors, radii, sectionColors, spacing } from '@versicle/core/theme';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { commonStyles, KeyBadge, ListRow, SongTile, Text } from '../../ui';

/** Shows every slide with its whole text, so that the user can check the parser's result. */
export function SlidesPreview({ editor: { song }, credits, slides }: ImportPreview): ReactElement {
  const { t } = useTranslation('import');
  return (
    <>
      <ListRow
        title={song.title}
        subtitle={credits}
        leading={<SongTile sections={song.sections} />}
        accessory={<KeyBadge musicalKey={song.key} />}
      />
      <View role="list" aria-label={t('slides')} style={styles.slides}>
        {slides.map((slide, index) => (
          <View key={index} role="listitem" accessible style={styles.slide}>
            <View
              style={[
                commonStyles.row,
                styles.band,
                { backgroundColor: sectionColors[slide.sectionType ?? 'other'] },
              ]}
            >
              <Text
                variant="overline"
                color="onSection"
                numberOfLines={1}
                style={commonStyles.fill}
              >
                {slide.label}
              </Text>
              <Text variant="overline" color="onSection">
                {index + 1}
              </Text>
            </View>
            <Text style={styles.lyrics}>{slide.text}</Text>
          </View>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  slides: { gap: spacing.sm },
  slide: { overflow: 'hidden', borderRadius: radii.field, backgroundColor: colors.surfaceElevated },
  band: { paddingHorizontal: spacing.md, paddingVertical: 6 },
  lyrics: { padding: spacing.md },
});
