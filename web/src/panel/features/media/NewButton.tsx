import { Plus } from 'lucide-react';
import type { ReactElement } from 'react';
import { useNavigate } from 'react-router';
import { Button } from '../../ui';
import { getEditorPath } from './mediaPaths';

export function NewButton({
  kind,
  children,
}: {
  kind: Parameters<typeof getEditorPath>[0];
  children: string;
}): ReactElement {
  const navigate = useNavigate();
  return (
    <Button
      variant={kind === 'text' ? 'secondary' : 'primary'}
      icon={Plus}
      onClick={() => navigate(getEditorPath(kind))}
    >
      {children}
    </Button>
  );
}
