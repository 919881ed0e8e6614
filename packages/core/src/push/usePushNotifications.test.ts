// @vitest-environment jsdom
import { renderHook } from '@testing-library/react';
import { expect, test } from 'vitest';
import { createFakePushGateway } from '../../../../dev/fakePush';
import { createFakePlatform, createTestOperator } from '../testing';
import { usePushNotifications } from '.';

const message = { title: 'Sunday AM', body: 'The setlist is ready' };

test.each([
  ['shows a push message as a toast', 'account', { title: message.title, message: message.body }],
  ['shows nothing while signed out', 'signedOut', null],
])('%s', (_title, role, expectedToast) => {
  const pushGateway = createFakePushGateway();
  const { Wrapper, feedback } = createTestOperator({
    role,
    platform: createFakePlatform({ pushGateway }),
  });
  renderHook(usePushNotifications, { wrapper: Wrapper });

  pushGateway.sendMessage(message);

  expect(feedback.getState().toast).toEqual(expectedToast);
});
