import type { Display, DisplayLink } from '@versicle/core/api';
import {
  useDisplayActions,
  useRenameDisplayForm,
  type DisplayEntry,
} from '@versicle/core/displays';
import { Cast, ChevronDown, Laptop, Monitor, Tv } from 'lucide-react';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ActionMenu,
  Button,
  Dialog,
  Form,
  FormTextField,
  IconTile,
  ListRow,
  OverflowMenu,
  StatusDot,
  Text,
} from '../../ui';
import { LinkDetailsDialog } from './LinkDetailsDialog';

const roleIcons = { main: Monitor, stage: Laptop, stream: Cast };
const dotTones = { online: 'online', offline: 'muted', soundBlocked: 'error' } as const;

function RenameDialog({
  display,
  onClose,
}: {
  display: Display;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation(['displays', 'common']);
  const form = useRenameDisplayForm(display, onClose);
  return (
    <Dialog title={t('renameTitle')} onClose={onClose}>
      <Form form={form} submitLabel={t('common:save')}>
        <FormTextField control={form.control} name="name" label={t('name')} />
      </Form>
    </Dialog>
  );
}

interface DisplayRowProps {
  entry: DisplayEntry;
  canManage: boolean;
}

export function DisplayRow({ entry, canManage }: DisplayRowProps): ReactElement {
  const { t } = useTranslation(['displays', 'common']);
  const [isRenaming, setIsRenaming] = useState(false);
  const [link, setLink] = useState<DisplayLink | null>(null);
  const { roleActions, menuActions } = useDisplayActions(entry, {
    onRename: () => setIsRenaming(true),
    onLinkReplaced: setLink,
  });
  const { display, status, statusText } = entry;
  const { name } = display;
  const roleName = t(`roles.${display.role}`);

  const controls = (
    <>
      <ActionMenu actions={roleActions}>
        <Button aria-label={t('roleOf', { name, role: roleName })} trailingIcon={ChevronDown}>
          {roleName}
        </Button>
      </ActionMenu>
      <OverflowMenu label={t('common:optionsFor', { name })} actions={menuActions} />
    </>
  );
  return (
    <>
      <ListRow
        title={name}
        subtitle={
          <>
            <StatusDot tone={dotTones[status]} /> {statusText}
          </>
        }
        leading={<IconTile icon={display.kind === 'tv' ? Tv : roleIcons[display.role]} />}
        trailing={canManage ? controls : <Text tone="muted">{roleName}</Text>}
      />
      {isRenaming && <RenameDialog display={display} onClose={() => setIsRenaming(false)} />}
      {link && <LinkDetailsDialog link={link} onClose={() => setLink(null)} />}
    </>
  );
}
