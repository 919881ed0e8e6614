import { useTranslation } from 'react-i18next';
import type { DisplayLink } from '../api';
import { useErrorToast } from '../errors';
import { useFeedback, type MenuAction } from '../feedback';
import { sendLiveCommand } from '../live';
import { displayRoles } from '../output';
import { useAppDispatch } from '../store';
import { displaysApi } from './displaysApi';
import type { DisplayEntry } from './useDisplayList';

interface DisplayActionHandlers {
  onRename: () => void;
  onLinkReplaced: (link: DisplayLink) => void;
}

export function useDisplayActions(
  { display, playsSound }: DisplayEntry,
  { onRename, onLinkReplaced }: DisplayActionHandlers,
): { roleActions: MenuAction[]; menuActions: MenuAction[] } {
  const { t } = useTranslation(['displays', 'common']);
  const dispatch = useAppDispatch();
  const { confirm } = useFeedback();
  const showError = useErrorToast();
  const [updateDisplay] = displaysApi.useUpdateDisplayMutation();
  const [replaceDisplayLink] = displaysApi.useReplaceDisplayLinkMutation();
  const [unpairDisplay] = displaysApi.useUnpairDisplayMutation();

  function confirmAction(action: 'newLink' | 'unpair'): Promise<boolean> {
    return confirm({
      title: t(`${action}.title`, { name: display.name }),
      message: t(`${action}.message`),
      confirmLabel: t(`${action}.action`),
      isDestructive: true,
    });
  }

  async function confirmAndReplaceLink(): Promise<void> {
    if (await confirmAction('newLink')) {
      await replaceDisplayLink(display.id).unwrap().then(onLinkReplaced, showError);
    }
  }

  async function confirmAndUnpair(): Promise<void> {
    if (await confirmAction('unpair')) {
      await unpairDisplay(display.id).unwrap().catch(showError);
    }
  }

  const menuActions: MenuAction[] = [
    { id: 'rename', label: t('common:rename'), onSelect: onRename },
  ];
  if (!playsSound) {
    const onSelect = (): void => void dispatch(sendLiveCommand({ soundDisplayId: display.id }));
    menuActions.push({ id: 'sound', label: t('playSoundHere'), onSelect });
  }
  if (display.kind === 'browser') {
    menuActions.push({
      id: 'newLink',
      label: t('newLink.action'),
      onSelect: confirmAndReplaceLink,
    });
  }
  menuActions.push({
    id: 'unpair',
    label: t('unpair.action'),
    isDestructive: true,
    onSelect: confirmAndUnpair,
  });

  const roleActions = displayRoles.map(role => ({
    id: role,
    label: t(`roles.${role}`),
    isSelected: role === display.role,
    onSelect: () => void updateDisplay({ displayId: display.id, role }).unwrap().catch(showError),
  }));
  return { roleActions, menuActions };
}
