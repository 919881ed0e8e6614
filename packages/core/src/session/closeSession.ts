import { ownerClosed } from '../store/lifecycleActions';
import type { AppThunk } from '../store/types';
import { queueFinalUses } from '../usage/finalUses';

/** Returns to Welcome. `isRevoked` is whether the server ended the session. */
export function closeSession({ isRevoked }: { isRevoked: boolean }): AppThunk {
  return dispatch => {
    dispatch(queueFinalUses());
    dispatch(ownerClosed({ isRevoked }));
  };
}
