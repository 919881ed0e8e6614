export * from './VideoView';
