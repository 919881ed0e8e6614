import { useNavigation } from '@react-navigation/native';
import type { Display } from '@versicle/core/api';
import {
  useDisplayActions,
  useRenameDisplayForm,
  type DisplayEntry,
} from '@versicle/core/displays';
import { colors } from '@versicle/core/theme';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Link from 'lucide-react-native/icons/link';
import Pencil from 'lucide-react-native/icons/pencil';
import Tv from 'lucide-react-native/icons/tv';
import Unplug from 'lucide-react-native/icons/unplug';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ActionSheet,
  BottomSheet,
  Button,
  Chip,
  FormTextField,
  IconTile,
  ListRow,
  Notice,
} from '../../ui';
import { roleIcons } from './roleIcons';

const dotColors = { online: colors.online, offline: colors.textMuted, soundBlocked: colors.error };
const menuIcons = { rename: Pencil, sound: Volume2, newLink: Link, unpair: Unplug };

function RenameForm({ display, onSaved }: { display: Display; onSaved: () => void }): ReactElement {
  const { t } = useTranslation(['displays', 'common']);
  const form = useRenameDisplayForm(display, onSaved);
  return (
    <>
      <FormTextField
        control={form.control}
        name="name"
        label={t('name')}
        autoFocus
        selectTextOnFocus
        enterKeyHint="done"
        onSubmitEditing={form.submit}
      />
      {form.submitError ? <Notice tone="error" message={form.submitError} /> : null}
      <Button label={t('common:save')} isLoading={form.isSubmitting} onPress={form.submit} />
    </>
  );
}

interface DisplayRowProps {
  entry: DisplayEntry;
  canManage: boolean;
}

export function DisplayRow({ entry, canManage }: DisplayRowProps): ReactElement {
  const { t } = useTranslation('displays');
  const navigation = useNavigation();
  const [openSheet, setOpenSheet] = useState<'role' | 'menu' | 'rename' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const { roleActions, menuActions } = useDisplayActions(entry, {
    onRename: () => setOpenSheet('rename'),
    onLinkReplaced: link => navigation.navigate('BrowserLink', { link }),
  });
  const { display, status, statusText } = entry;
  const roleName = t(`roles.${display.role}`);

  return (
    <>
      <ListRow
        title={display.name}
        subtitle={statusText}
        dotColor={dotColors[status]}
        leading={<IconTile icon={display.kind === 'tv' ? Tv : roleIcons[display.role]} />}
        trailing={
          canManage ? (
            <Chip
              label={roleName}
              aria-label={t('roleOf', { name: display.name, role: roleName })}
              trailingIcon={ChevronDown}
              onPress={() => setOpenSheet('role')}
            />
          ) : (
            <Chip label={roleName} />
          )
        }
        onPress={canManage ? () => setOpenSheet('menu') : undefined}
      />
      <ActionSheet
        isVisible={openSheet === 'role'}
        title={display.name}
        subtitle={t('chooseRole')}
        actions={roleActions}
        icons={roleIcons}
        onClose={closeSheet}
      />
      <ActionSheet
        isVisible={openSheet === 'menu'}
        title={display.name}
        subtitle={statusText}
        actions={menuActions}
        icons={menuIcons}
        onClose={closeSheet}
      />
      <BottomSheet isVisible={openSheet === 'rename'} title={t('renameTitle')} onClose={closeSheet}>
        <RenameForm display={display} onSaved={closeSheet} />
      </BottomSheet>
    </>
  );
}
