import { useCaptionStreaming } from '@versicle/core/captions';
import { useMediaPlayback } from '@versicle/core/media';
import type { ReactElement } from 'react';
import { Outlet } from 'react-router';
import { FeedbackHost } from '../ui';

/** Runs what must continue while the operator moves between pages. */
export function Root(): ReactElement {
  useMediaPlayback();
  useCaptionStreaming();
  return (
    <>
      <Outlet />
      <FeedbackHost />
    </>
  );
}
