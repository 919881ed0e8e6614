import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import type { DisplayLink } from '../api';
import { useValidatedForm, type ValidatedForm } from '../forms';
import { selectPresence } from '../live';
import type { DisplayRole } from '../output';
import { selectCurrentRoomId } from '../session';
import { useAppSelector } from '../store';
import { createDisplayNameSchema, findUnusedName } from './displayName';
import { displaysApi } from './displaysApi';

export interface BrowserLinkForm extends ValidatedForm<{ name: string }> {
  role: DisplayRole;
  setRole: (role: DisplayRole) => void;
  /** The name that the display gets when the field is left empty. */
  defaultName: string;
}

export function useBrowserLinkForm(onCreated: (link: DisplayLink) => void): BrowserLinkForm {
  const { t } = useTranslation('displays');
  const roomId = useAppSelector(selectCurrentRoomId) ?? '';
  const displays = useAppSelector(state => selectPresence(state).displays);
  const [createDisplayLink] = displaysApi.useCreateDisplayLinkMutation();
  const [role, setRole] = useState<DisplayRole>('main');
  const usedNames = displays.map(display => display.name);
  const defaultName = findUnusedName(t(`defaultNames.${role}`), usedNames);

  const form = useValidatedForm({
    schema: z.object({ name: createDisplayNameSchema(t) }),
    defaultValues: { name: '' },
    async onSubmit({ name }) {
      onCreated(await createDisplayLink({ roomId, role, name: name || defaultName }).unwrap());
    },
  });
  return { ...form, role, setRole, defaultName };
}
