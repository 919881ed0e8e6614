export * from './nextSlide';
export * from './sectionJump';
