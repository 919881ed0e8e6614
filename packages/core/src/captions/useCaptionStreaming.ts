import { useEffect } from 'react';
import { selectCurrentRoomId } from '../session';
import { useAppSelector, useOperator } from '../store';
import { startCaptionFeed } from './captionFeed';
import { selectMicrophoneRoomId } from './captionsSlice';
import { startMicrophoneStream } from './microphoneStream';

/** Keeps captions running on every screen, until the room is left. An app calls it once. */
export function useCaptionStreaming(): void {
  const operator = useOperator();
  const roomId = useAppSelector(selectCurrentRoomId);
  const microphoneRoomId = useAppSelector(selectMicrophoneRoomId);
  const isRecording = roomId !== null && microphoneRoomId === roomId;

  useEffect(() => (roomId === null ? undefined : startCaptionFeed(operator)), [operator, roomId]);
  useEffect(
    () => (isRecording ? startMicrophoneStream(operator) : undefined),
    [operator, isRecording],
  );
}
