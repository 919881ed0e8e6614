import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Invitation, Volunteer } from '../api';
import { useDateFormatter, useFormatLocale } from '../dates';
import { useErrorMessage, useErrorToast } from '../errors';
import { useFeedback } from '../feedback';
import { formatPairingCode } from '../output';
import { selectCurrentRoom } from '../session';
import { useShareLink } from '../displays';
import { useAppSelector } from '../store';
import { teamApi } from './teamApi';

const INVITATION_POLL_INTERVAL_MS = 2_000;

export interface VolunteerRow {
  id: string;
  name: string;
  subtitle: string;
  removeVolunteer: () => Promise<void>;
}

export interface Team {
  roomName: string;
  /** Undefined until the list has loaded. */
  rows: VolunteerRow[] | undefined;
  loadError: string | undefined;
  reload: () => void;
  /** The invitation on show. It closes by itself when someone joins. */
  invitation: { url: string; code: string; caption: string; share: () => Promise<void> } | null;
  isInviting: boolean;
  inviteVolunteer: () => Promise<void>;
  closeInvitation: () => void;
}

interface OpenInvitation extends Invitation {
  previousVolunteerIds: string[];
}

export function useTeam(): Team {
  const { t } = useTranslation(['team', 'common']);
  const { confirm, showToast } = useFeedback();
  const getErrorMessage = useErrorMessage();
  const showError = useErrorToast();
  const shareLink = useShareLink();
  const formatDate = useDateFormatter();
  const locale = useFormatLocale();
  const room = useAppSelector(selectCurrentRoom);
  const [invitation, setInvitation] = useState<OpenInvitation | null>(null);
  const [createInvitation, { isLoading: isInviting }] = teamApi.useCreateInvitationMutation();
  const [removeVolunteer] = teamApi.useRemoveVolunteerMutation();
  const { currentData, error, isFetching, refetch } = teamApi.useListVolunteersQuery(
    room?.id ?? skipToken,
    {
      pollingInterval: invitation === null ? 0 : INVITATION_POLL_INTERVAL_MS,
    },
  );
  const volunteers = currentData?.volunteers;

  const newVolunteer =
    invitation && volunteers?.find(({ id }) => !invitation.previousVolunteerIds.includes(id));
  useEffect(() => {
    if (newVolunteer) {
      setInvitation(null);
      showToast({ message: t('joined', { name: newVolunteer.name }) });
    }
  }, [newVolunteer, showToast, t]);

  async function inviteVolunteer(): Promise<void> {
    if (room !== null && volunteers !== undefined) {
      const previousVolunteerIds = volunteers.map(({ id }) => id);
      await createInvitation(room.id)
        .unwrap()
        .then(created => setInvitation({ ...created, previousVolunteerIds }), showError);
    }
  }

  async function confirmRemoval({ id, name }: Volunteer): Promise<void> {
    const isConfirmed = await confirm({
      title: t('removeTitle', { name }),
      message: t('removeMessage'),
      confirmLabel: t('common:remove'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await removeVolunteer(id).unwrap().catch(showError);
    }
  }

  return {
    roomName: room?.name ?? '',
    rows: volunteers?.map(volunteer => ({
      id: volunteer.id,
      name: volunteer.name,
      subtitle: t('lastActive', { date: formatDate(volunteer.lastSeenAt) }),
      removeVolunteer: () => confirmRemoval(volunteer),
    })),
    loadError: error && !isFetching ? getErrorMessage(error) : undefined,
    reload: () => void refetch(),
    invitation: invitation && {
      url: invitation.url,
      share: () => shareLink(invitation.url),
      code: formatPairingCode(invitation.code),
      caption: t('invitationCaption', {
        time: new Date(invitation.expiresAt).toLocaleString(locale, {
          day: 'numeric',
          month: 'short',
          hour: '2-digit',
          minute: '2-digit',
        }),
      }),
    },
    isInviting,
    inviteVolunteer,
    closeInvitation: () => setInvitation(null),
  };
}
