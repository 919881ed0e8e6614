import { formatKey, majorKeys, minorKeys } from '@versicle/core/songs';
import { textStyles } from '@versicle/native-ui/text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip, commonStyles, Field } from '../../ui';

const keyGroups = [
  { mode: 'major', keys: majorKeys },
  { mode: 'minor', keys: minorKeys },
] as const;

interface KeyOptionsProps {
  value: string;
  /** The label of the option whose value is an empty string. */
  emptyLabel: string;
  onSelect: (key: string) => void;
}

export function KeyOptions({ value, emptyLabel, onSelect }: KeyOptionsProps): ReactElement {
  const { t } = useTranslation('songEditor');
  return (
    <>
      <Chip label={emptyLabel} isSelected={value === ''} onPress={() => onSelect('')} />
      {keyGroups.map(({ mode, keys }) => (
        <Field key={mode} label={t(mode)}>
          <View style={commonStyles.wrap}>
            {keys.map(key => (
              <Chip
                key={key}
                label={formatKey(key)}
                isSelected={key === value}
                style={styles.key}
                labelStyle={textStyles.mono}
                onPress={() => onSelect(key)}
              />
            ))}
          </View>
        </Field>
      ))}
    </>
  );
}

const styles = StyleSheet.create({ key: { minWidth: '18%' } });
