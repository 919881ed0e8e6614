import type { Song } from '@versicle/core/api';
import { createHymn } from '../../dev/seed/hymns';

export const screenSizes = {
  '4x3': { width: 1024, height: 768 },
  '16x9': { width: 1920, height: 1080 },
  '4k': { width: 3840, height: 2160 },
  portrait: { width: 1080, height: 1920 },
};

/** Nearly the 60 characters that the name of a room may have. */
export const LONG_NAME = 'St Bartholomew and All Angels Sunday Evening Youth Service';

const hymn = createHymn('Blessed Assurance');
const hymnLines = hymn.sections.flatMap(section => section.text.split(/\n+/));

/** Slides that are hard to fit. The scripture is Psalm 23 in public-domain translations. */
export const fittingSamples = {
  'one-word': 'Amen',
  'twelve-lines': hymnLines.slice(0, 12).join('\n'),
  paragraph: hymnLines.slice(1, 12).join(' '),
  chinese:
    '耶和華是我的牧者，我必不致缺乏。\n他使我躺臥在青草地上，領我在可安歇的水邊。他使我的靈魂甦醒，為自己的名引導我走義路。',
  korean: '여호와는 나의 목자시니 내가 부족함이 없으리로다\n그가 나를 푸른 초장에 누이시며',
  arabic: 'الرب راعي فلا يعوزني شيء.\nفي مراع خضر يربضني. إلى مياه الراحة يوردني.',
  hebrew: 'יהוה רעי לא אחסר\nבנאות דשא ירביצני על מי מנחות ינהלני',
  'long-word': `https://example.com/${'giving'.repeat(25)}`,
};

/** One single-slide song per sample. The title is too long for the stage header. */
export const fittingSongs = Object.entries(fittingSamples).map(([id, text]): Song => ({
  ...hymn,
  id,
  title: 'The King of Love My Shepherd Is, Whose Goodness Faileth Never, in Several Languages',
  sections: [{ id, type: 'verse', label: 'Verse 1', text, notes: '', autoAdvanceSec: null }],
  arrangements: [{ id, name: 'Default', sectionIds: [id], isDefault: true }],
}));
