import { useCaptionStreaming } from '@versicle/core/captions';
import { useUploadQueue } from '@versicle/core/media';
import { usePadPlayback } from '@versicle/core/pads';
import type { ReactElement } from 'react';
import { Outlet } from 'react-router';
import { FeedbackHost } from '../ui';

/** Runs what must continue while the operator moves between pages. */
export function Root(): ReactElement {
  usePadPlayback();
  useUploadQueue();
  useCaptionStreaming();
  return (
    <>
      <Outlet />
      <FeedbackHost />
    </>
  );
}
