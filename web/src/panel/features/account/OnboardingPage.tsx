import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { useNavigate } from 'react-router';
import { Button, StandalonePage, Text } from '../../ui';

interface OnboardingPageProps {
  title: string;
  /** Defaults to `title`. */
  heading?: ReactNode;
  message: string;
  children: ReactNode;
}

export function OnboardingPage({
  title,
  heading = title,
  message,
  children,
}: OnboardingPageProps): ReactElement {
  return (
    <StandalonePage title={title}>
      <Text as="h1" variant="display">
        {heading}
      </Text>
      <Text tone="muted">{message}</Text>
      {children}
    </StandalonePage>
  );
}

export function NavigationButton({
  to,
  ...buttonProps
}: { to: string } & ComponentProps<typeof Button>): ReactElement {
  const navigate = useNavigate();
  return <Button onClick={() => navigate(to)} {...buttonProps} />;
}
