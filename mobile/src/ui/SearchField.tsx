import { colors, spacing } from '@versicle/core/theme';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useIsLargeFont } from './fontScale';
import { IconButton } from './IconButton';
import { TextField, type TextFieldProps } from './TextField';

interface SearchFieldProps extends TextFieldProps {
  value: string;
  onChangeText: (query: string) => void;
}

export function SearchField({ placeholder, ...props }: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const isLargeFont = useIsLargeFont();
  return (
    <TextField
      role="searchbox"
      isLabelHidden
      placeholder={isLargeFont ? props.label : placeholder}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      leading={<Search size={20} color={colors.textMuted} />}
      trailing={
        props.value !== '' && (
          <IconButton
            icon={X}
            label={t('clearSearch')}
            variant="muted"
            style={styles.clearButton}
            onPress={() => props.onChangeText('')}
          />
        )
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({ clearButton: { marginRight: -spacing.md } });
