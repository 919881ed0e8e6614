import { useGoBack, useUnsavedChangesGuard } from '../../ui';

/** Guards unsaved changes, and returns a function that leaves without asking, as after a save. */
export function useLeaveEditor(
  parentPath: string,
  isDirty: boolean,
  onDiscard?: () => void,
): () => void {
  const allowNavigation = useUnsavedChangesGuard(isDirty, onDiscard);
  const goBack = useGoBack(parentPath);
  return () => {
    allowNavigation();
    goBack();
  };
}
