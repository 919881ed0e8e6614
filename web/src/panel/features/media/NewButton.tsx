import type { ItemKind } from '@versicle/core/setlist';
import { Plus } from 'lucide-react';
import type { ReactElement } from 'react';
import { useNavigate } from 'react-router';
import { getEditorPath } from '../../paths';
import { Button } from '../../ui';

export function NewButton({ kind, children }: { kind: ItemKind; children: string }): ReactElement {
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
