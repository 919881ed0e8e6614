import { useLocation, useNavigate } from 'react-router';

/** Returns a function that opens the previous page, or `parentPath` after a direct load. */
export function useGoBack(parentPath: string): () => void {
  const navigate = useNavigate();
  const isFirstEntry = useLocation().key === 'default';
  return () => void (isFirstEntry ? navigate(parentPath, { replace: true }) : navigate(-1));
}
