import type { SectionAction } from '@versicle/core/songEditor';
import { sectionColors } from '@versicle/core/theme';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { BottomSheet, Chip, commonStyles, type SheetState } from '../../ui';

interface SectionChipSheetProps {
  sheet: SheetState<void>;
  title: string;
  actions: SectionAction[];
}

/** Offers `actions` as chips in their section colours. */
export function SectionChipSheet({ sheet, title, actions }: SectionChipSheetProps): ReactElement {
  return (
    <BottomSheet title={title} isVisible={sheet.isVisible} onClose={sheet.close}>
      <View style={commonStyles.wrap}>
        {actions.map(action => (
          <Chip
            key={action.id}
            label={action.label}
            fillColor={sectionColors[action.sectionType]}
            onPress={() => {
              sheet.close();
              action.onSelect();
            }}
          />
        ))}
      </View>
    </BottomSheet>
  );
}
