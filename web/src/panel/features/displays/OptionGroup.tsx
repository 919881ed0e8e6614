import type { ReactElement, ReactNode } from 'react';
import { Row, Stack, Text } from '../../ui';

/** A labelled, wrapping row of toggle buttons. */
export function OptionGroup(props: { label: string; children: ReactNode }): ReactElement {
  return (
    <Stack gap="sm" role="group" aria-label={props.label}>
      <Text variant="overline">{props.label}</Text>
      <Row>{props.children}</Row>
    </Stack>
  );
}
