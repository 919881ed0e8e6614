import { useEffect } from 'react';
import { useFeedback } from '../feedback';
import { usePlatform } from '../platform';
import { selectSession } from '../session';
import { useAppSelector } from '../store';

/** Registers the session with the platform's PushGateway, if it has one, and shows its messages. */
export function usePushNotifications(): void {
  const { pushGateway } = usePlatform();
  const { showToast } = useFeedback();
  // The session id addresses this device without granting access, as the session token would.
  const sessionId = useAppSelector(state => selectSession(state)?.sessionId);

  useEffect(() => {
    if (pushGateway === undefined || sessionId === undefined) {
      return;
    }
    // Nothing depends on push, and the next start registers again.
    pushGateway.register(sessionId).catch(() => {});
    return pushGateway.onMessage(({ title, body }) => showToast({ title, message: body }));
  }, [pushGateway, sessionId, showToast]);
}
