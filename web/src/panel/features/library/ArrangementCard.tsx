import {
  useArrangementMenu,
  useSectionReferences,
  type NamePrompt,
  type SectionReference,
  type SongFormState,
} from '@versicle/core/songEditor';
import { sectionColors } from '@versicle/core/theme';
import { ChevronDown, Plus } from 'lucide-react';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ActionMenu,
  Button,
  Card,
  IconButton,
  NameDialog,
  Notice,
  Row,
  SortableItem,
  SortableList,
  Text,
} from '../../ui';
import styles from './ArrangementCard.module.css';

export function ArrangementCard({ editor }: { editor: SongFormState }): ReactElement {
  const { t } = useTranslation('songEditor');
  const [namePrompt, setNamePrompt] = useState<NamePrompt | null>(null);
  const { arrangement, actions, error } = useArrangementMenu(editor, setNamePrompt);
  const { references, addActions, moveReference } = useSectionReferences(editor, arrangement);

  return (
    <Card>
      <Row>
        <Text as="h2" variant="overline" className={styles.heading}>
          {t('arrangement')}
        </Text>
        <ActionMenu actions={actions}>
          <Button
            aria-label={t('arrangementNamed', { name: arrangement.name })}
            trailingIcon={ChevronDown}
          >
            {arrangement.name}
          </Button>
        </ActionMenu>
      </Row>
      <SortableList
        ids={references.map(reference => reference.id)}
        onMove={({ fromIndex, toIndex }) => moveReference(fromIndex, toIndex)}
      >
        <Row as="ul">
          {references.map(reference => (
            <ReferenceChip key={reference.id} reference={reference} />
          ))}
          <li>
            <ActionMenu actions={addActions}>
              <IconButton
                icon={Plus}
                label={t('addToArrangement')}
                disabled={addActions.length === 0}
              />
            </ActionMenu>
          </li>
        </Row>
      </SortableList>
      {error && <Notice tone="error">{error}</Notice>}
      {namePrompt && <NameDialog prompt={namePrompt} onClose={() => setNamePrompt(null)} />}
    </Card>
  );
}

function ReferenceChip({ reference }: { reference: SectionReference }): ReactElement {
  const { id, label, accessibleName, sectionType, actions } = reference;
  return (
    <SortableItem
      id={id}
      title={accessibleName}
      renderContent={dragHandle => (
        <div className={styles.chip} style={{ background: sectionColors[sectionType] }}>
          {dragHandle}
          <ActionMenu actions={actions}>
            <button type="button" aria-label={accessibleName} className={styles.chipLabel}>
              {label}
            </button>
          </ActionMenu>
        </div>
      )}
    />
  );
}
