import type { LiveSlide } from '../api';
import type { OutputUpdate } from '../output';

export const idleUpdate: OutputUpdate = {
  role: 'main',
  roomName: '',
  slide: null,
  blanked: false,
  blankMode: 'clear',
  timerRunning: null,
  stageMessage: null,
  captionsOn: false,
};

const sampleSlide: LiveSlide = {
  itemId: 'sample',
  kind: 'song',
  title: 'Blessed Assurance',
  text: 'This is my story, this is my song\nPraising my Saviour all the day long',
  label: 'Chorus',
  sectionType: 'chorus',
  key: 'D',
  language: 'en',
  slideIndex: 2,
  slideCount: 9,
};

/** Public-domain words that show a style while no lyrics are live. */
export const sampleUpdate: OutputUpdate = {
  ...idleUpdate,
  slide: sampleSlide,
  nextSlide: {
    ...sampleSlide,
    text: 'Perfect submission, perfect delight\nVisions of rapture now burst on my sight',
    label: 'Verse 2',
    sectionType: 'verse',
    slideIndex: 3,
  },
};
