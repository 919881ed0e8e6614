import type { DisplayLink } from '@versicle/core/api';
import { useBrowserLinkForm } from '@versicle/core/displays';
import { displayRoles } from '@versicle/core/output';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog, Form, FormTextField, SegmentedControl, Stack, Text } from '../../ui';
import { LinkDetailsDialog } from './LinkDetailsDialog';
import { openDisplayWindow } from './openDisplayWindow';

export type LinkTarget = 'thisComputer' | 'otherDevice';

interface BrowserLinkDialogProps {
  target: LinkTarget;
  onClose: () => void;
}

export function BrowserLinkDialog({ target, onClose }: BrowserLinkDialogProps): ReactElement {
  const { t } = useTranslation('displays');
  const [link, setLink] = useState<DisplayLink | null>(null);
  const isLocal = target === 'thisComputer';
  const form = useBrowserLinkForm(createdLink => {
    // If a pop-up blocker refuses the window, the link's own dialog has a button for it.
    if (isLocal && openDisplayWindow(createdLink)) {
      onClose();
    } else {
      setLink(createdLink);
    }
  });

  if (link) {
    return <LinkDetailsDialog link={link} onClose={onClose} />;
  }
  return (
    <Dialog
      title={t(isLocal ? 'local.title' : 'link.title')}
      description={t(isLocal ? 'local.description' : 'link.subtitle')}
      onClose={onClose}
    >
      <Form form={form} submitLabel={t(isLocal ? 'local.submit' : 'link.submit')}>
        <Stack gap="sm">
          <SegmentedControl
            label={t('chooseRole')}
            options={displayRoles.map(role => ({ value: role, label: t(`roles.${role}`) }))}
            value={form.role}
            onChange={form.setRole}
          />
          <Text variant="caption">{t(`roleDescriptions.${form.role}`)}</Text>
        </Stack>
        <FormTextField
          control={form.control}
          name="name"
          label={t('name')}
          placeholder={form.defaultName}
        />
      </Form>
    </Dialog>
  );
}
