export * from './selectors';
export * from './thunks';
export * from './useRoomNameForm';
export * from './useRooms';
