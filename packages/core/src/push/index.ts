export * from './usePushNotifications';
