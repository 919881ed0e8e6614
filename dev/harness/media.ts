import type { MediaSlide } from '@versicle/core/api';
import { randomUUID } from 'node:crypto';
import type { SeededRoom } from './apiClient';

/** Saves a media slide in the library of the room's owner and uploads `content` as its file. */
export async function uploadMediaSlide(
  serverUrl: string,
  { session, sendRequest }: SeededRoom,
  content: Blob,
  fields: Partial<MediaSlide> = {},
): Promise<MediaSlide> {
  const id = randomUUID();
  const defaults: MediaSlide = {
    id,
    kind: 'image',
    title: 'Notices',
    storagePath: '',
    fit: 'contain',
    notes: '',
    autoAdvanceSec: null,
  };
  await sendRequest('PUT', `/media-slides/${id}`, { ...defaults, ...fields });
  const form = new FormData();
  form.append('file', content);
  const response = await fetch(`${serverUrl}/media?mediaSlideId=${id}`, {
    method: 'POST',
    headers: { Authorization: `Bearer ${session.token}` },
    body: form,
  });
  if (!response.ok) {
    throw new Error(`POST /media returned status ${response.status}: ${await response.text()}`);
  }
  return (await response.json()) as MediaSlide;
}
