import { Popover as RadixPopover } from 'radix-ui';
import type { ReactElement, ReactNode } from 'react';
import styles from './Popover.module.css';
import { Text } from './Text';

interface PopoverProps {
  title: string;
  /** One button. */
  trigger: ReactElement;
  children: ReactNode;
}

export function Popover({ title, trigger, children }: PopoverProps): ReactElement {
  return (
    <RadixPopover.Root>
      <RadixPopover.Trigger asChild>{trigger}</RadixPopover.Trigger>
      <RadixPopover.Portal>
        <RadixPopover.Content
          aria-label={title}
          className={styles.popover}
          sideOffset={10}
          collisionPadding={12}
        >
          <Text as="h2" variant="heading">
            {title}
          </Text>
          {children}
        </RadixPopover.Content>
      </RadixPopover.Portal>
    </RadixPopover.Root>
  );
}
