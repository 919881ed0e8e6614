export * from './useRehearsal';
