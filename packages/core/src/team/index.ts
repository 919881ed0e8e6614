export * from './joinRoom';
export * from './useJoinRoomForm';
export * from './useTeam';
