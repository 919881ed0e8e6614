import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { CaptionLine, CaptionStatus } from '../api';
import { rootReducer } from '../store';

const MAX_TRANSCRIPT_LINE_COUNT = 100;

interface CaptionsState {
  /** The room for which this device's microphone is on. */
  microphoneRoomId: string | null;
  /** From 0 to 1. */
  microphoneLevel: number;
  /** The state of the room's stream, whichever device sends it. */
  streamState: CaptionStatus['state'];
  transcript: { finalLines: CaptionLine[]; interimText: string };
}

const initialState: CaptionsState = {
  microphoneRoomId: null,
  microphoneLevel: 0,
  streamState: 'stopped',
  transcript: { finalLines: [], interimText: '' },
};

const captionsSlice = createSlice({
  name: 'captions',
  initialState,
  reducers: {
    microphoneStarted(state, { payload: roomId }: PayloadAction<string | null>) {
      state.microphoneRoomId = roomId;
    },
    microphoneStopped(state) {
      state.microphoneRoomId = null;
      state.microphoneLevel = 0;
    },
    levelMeasured(state, { payload: level }: PayloadAction<number>) {
      state.microphoneLevel = level;
    },
    streamStateChanged(state, { payload }: PayloadAction<CaptionStatus['state']>) {
      state.streamState = payload;
    },
    lineReceived({ transcript }, { payload: line }: PayloadAction<CaptionLine>) {
      transcript.interimText = line.final ? '' : line.text;
      if (line.final) {
        transcript.finalLines = [...transcript.finalLines, line].slice(-MAX_TRANSCRIPT_LINE_COUNT);
      }
    },
    captionsReset: () => initialState,
  },
});
const { selector: createSliceSelector } = rootReducer.inject(captionsSlice);

export const {
  microphoneStarted,
  microphoneStopped,
  levelMeasured,
  streamStateChanged,
  lineReceived,
  captionsReset,
} = captionsSlice.actions;

export const selectMicrophoneRoomId = createSliceSelector(
  ({ captions }) => captions.microphoneRoomId,
);
export const selectMicrophoneLevel = createSliceSelector(
  ({ captions }) => captions.microphoneLevel,
);
export const selectStreamState = createSliceSelector(({ captions }) => captions.streamState);
export const selectTranscript = createSliceSelector(({ captions }) => captions.transcript);
