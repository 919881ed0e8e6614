import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { Provider } from 'react-redux';
import { FeedbackContext } from '../feedback';
import { PlatformContext, type Platform } from '../platform';
import { createOperator, type Operator } from './createOperator';
import { OperatorContext } from './hooks';
import { startOperator } from './startOperator';

/** Provides the platform, store, translations and feedback of an existing operator. */
export function OperatorContexts({
  operator,
  children,
}: {
  operator: Operator;
  children: ReactNode;
}): ReactElement {
  const { platform, feedback, i18n } = operator.services;
  return (
    <OperatorContext value={operator}>
      <PlatformContext value={platform}>
        <FeedbackContext value={feedback}>
          <I18nextProvider i18n={i18n}>
            <Provider store={operator.store}>{children}</Provider>
          </I18nextProvider>
        </FeedbackContext>
      </PlatformContext>
    </OperatorContext>
  );
}

/** The root of the phone app and the control panel. It runs an operator while it is mounted. */
export function OperatorProvider({
  platform,
  children,
}: {
  platform: Platform;
  children: ReactNode;
}): ReactElement {
  const [operator] = useState(() => createOperator(platform));
  useEffect(() => startOperator(operator), [operator]);
  return <OperatorContexts operator={operator}>{children}</OperatorContexts>;
}
