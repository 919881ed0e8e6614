/** A section is a list of slides, and a slide is a list of lines. */
type SectionText = string[][];

export interface HymnText {
  author: string;
  key: string;
  ccliNumber: string;
  verses: SectionText[];
  chorus?: SectionText;
}

/** Public-domain hymns for the seed, the end-to-end tests and the benchmarks. */
export const hymnTexts = {
  'Blessed Assurance': {
    author: 'Fanny Crosby',
    key: 'D',
    ccliNumber: '22324',
    verses: [
      [
        ['Blessed assurance, Jesus is mine', 'O what a foretaste of glory divine'],
        ['Heir of salvation, purchase of God', 'Born of His Spirit, washed in His blood'],
      ],
      [
        ['Perfect submission, perfect delight', 'Visions of rapture now burst on my sight'],
        ['Angels descending bring from above', 'Echoes of mercy, whispers of love'],
      ],
      [
        ['Perfect submission, all is at rest', 'I in my Saviour am happy and blest'],
        ['Watching and waiting, looking above', 'Filled with His goodness, lost in His love'],
      ],
    ],
    chorus: [['This is my story, this is my song', 'Praising my Saviour all the day long']],
  },
  'It Is Well': {
    author: 'Horatio Spafford',
    key: 'C',
    ccliNumber: '25376',
    verses: [
      [
        ['When peace like a river attendeth my way', 'When sorrows like sea billows roll'],
        ['Whatever my lot, Thou hast taught me to say', 'It is well, it is well with my soul'],
      ],
      [
        [
          'And Lord, haste the day when my faith shall be sight',
          'The clouds be rolled back as a scroll',
        ],
        ['The trump shall resound and the Lord shall descend', 'Even so, it is well with my soul'],
      ],
    ],
    chorus: [['It is well with my soul', 'It is well, it is well with my soul']],
  },
  'Amazing Grace': {
    author: 'John Newton',
    key: 'G',
    ccliNumber: '22025',
    verses: [
      [
        ['Amazing grace, how sweet the sound', 'That saved a wretch like me'],
        ['I once was lost, but now am found', 'Was blind, but now I see'],
      ],
      [
        ['Through many dangers, toils and snares', 'I have already come'],
        ['’Tis grace hath brought me safe thus far', 'And grace will lead me home'],
      ],
    ],
  },
  'Be Thou My Vision': {
    author: 'Eleanor Hull',
    key: 'Eb',
    ccliNumber: '30639',
    verses: [
      [
        ['Be Thou my vision, O Lord of my heart', 'Naught be all else to me, save that Thou art'],
        ['Thou my best thought, by day or by night', 'Waking or sleeping, Thy presence my light'],
      ],
    ],
  },
  'Come, Thou Fount': {
    author: 'Robert Robinson',
    key: 'C',
    ccliNumber: '108389',
    verses: [
      [
        ['Come, Thou fount of every blessing', 'Tune my heart to sing Thy grace'],
        ['Streams of mercy, never ceasing', 'Call for songs of loudest praise'],
      ],
    ],
  },
  'Holy, Holy, Holy': {
    author: 'Reginald Heber',
    key: 'D',
    ccliNumber: '1156',
    verses: [
      [
        ['Holy, holy, holy! Lord God Almighty', 'Early in the morning our song shall rise to Thee'],
        ['Holy, holy, holy! Merciful and mighty', 'God in three persons, blessed Trinity'],
      ],
    ],
  },
  'To God Be the Glory': {
    author: 'Fanny Crosby',
    key: 'Ab',
    ccliNumber: '23426',
    verses: [
      [
        [
          'To God be the glory, great things He hath done',
          'So loved He the world that He gave us His Son',
        ],
        [
          'Who yielded His life an atonement for sin',
          'And opened the life gate that all may go in',
        ],
      ],
    ],
    chorus: [
      ['Praise the Lord, praise the Lord', 'Let the earth hear His voice'],
      ['Praise the Lord, praise the Lord', 'Let the people rejoice'],
    ],
  },
} satisfies Record<string, HymnText>;
