export * from './Glow';
export * from './Logo';
