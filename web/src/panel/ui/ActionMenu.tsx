import type { MenuAction } from '@versicle/core/feedback';
import clsx from 'clsx';
import { Check, ChevronDown, Ellipsis } from 'lucide-react';
import { DropdownMenu } from 'radix-ui';
import type { ReactElement } from 'react';
import styles from './ActionMenu.module.css';
import { IconButton } from './Button';
import { Field } from './Field';

function MenuItem({ action }: { action: MenuAction }): ReactElement {
  const { label, isDestructive, isDisabled, isSelected, onSelect } = action;
  return (
    <DropdownMenu.Item
      className={clsx(styles.item, isDestructive && styles.destructive)}
      disabled={isDisabled}
      onSelect={() => onSelect()}
      {...(isSelected !== undefined && { role: 'menuitemradio', 'aria-checked': isSelected })}
    >
      {label}
      {isSelected && <Check size={18} />}
    </DropdownMenu.Item>
  );
}

/** Opens `actions` from `children`, which is one button. */
export function ActionMenu({
  actions,
  children,
}: {
  actions: MenuAction[];
  children: ReactElement;
}): ReactElement {
  return (
    <DropdownMenu.Root modal={false}>
      <DropdownMenu.Trigger asChild>{children}</DropdownMenu.Trigger>
      <DropdownMenu.Portal>
        <DropdownMenu.Content className={styles.menu} sideOffset={6} collisionPadding={12}>
          {actions.map(action => (
            <MenuItem key={action.id} action={action} />
          ))}
        </DropdownMenu.Content>
      </DropdownMenu.Portal>
    </DropdownMenu.Root>
  );
}

export function OverflowMenu({
  label,
  actions,
}: {
  label: string;
  actions: MenuAction[];
}): ReactElement {
  return (
    <ActionMenu actions={actions}>
      <IconButton variant="plain" icon={Ellipsis} label={label} />
    </ActionMenu>
  );
}

/** A form field that shows the selected entry of `options`. */
export function SelectField({
  label,
  options,
}: {
  label: string;
  options: MenuAction[];
}): ReactElement {
  return (
    <Field
      label={label}
      renderControl={({ id, className }) => (
        <ActionMenu actions={options}>
          <button type="button" id={id} className={clsx(className, styles.select)}>
            {options.find(option => option.isSelected)?.label}
            <ChevronDown size={18} />
          </button>
        </ActionMenu>
      )}
    />
  );
}
