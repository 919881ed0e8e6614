export { startGuestSession } from './guestSession';
export * from './selectors';
export { userUpdated } from './sessionSlice';
