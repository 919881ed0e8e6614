import { splitAuthors, type ParsedArrangement, type ParsedSong } from '../parsedSong';
import { extractRtfText } from '../rtf';
import { ProtobufMessage } from './protobufMessage';
import { convertGroups, type PresentationSlide, type SlideGroup, type TextBox } from './slides';

// Field numbers, one object per message type.
const PRESENTATION = {
  name: 3,
  selectedArrangement: 10,
  arrangements: 11,
  cueGroups: 12,
  cues: 13,
  ccli: 14,
  musicKey: 22,
  music: 23,
};
const CCLI = { author: 1, artistCredits: 2, title: 3, publisher: 4, year: 5, songNumber: 6 };
const MUSIC = { originalKeyName: 1, userKeyName: 2, originalKey: 3, userKey: 4 };
const MUSIC_KEY = { tonic: 1, scale: 2 };
const UUID = { value: 1 };
const ARRANGEMENT = { uuid: 1, name: 2, groupUuids: 3 };
const CUE_GROUP = { group: 1, cueUuids: 2 };
const GROUP = { uuid: 1, name: 2 };
const CUE = { uuid: 1, actions: 10 };
const ACTION = { label: 3, slideType: 23 };
const LABEL = { text: 2 };
const SLIDE_TYPE = { presentationSlide: 2 };
const PRESENTATION_SLIDE = { slide: 1, notes: 2 };
const NOTES = { rtf: 1 };
const SLIDE = { elements: 1 };
const SLIDE_ELEMENT = { graphics: 1 };
const GRAPHICS = { bounds: 3, text: 13, hidden: 16 };
const BOUNDS = { origin: 1 };
const POINT = { y: 2 };
const TEXT = { rtf: 5 };

const TONICS = 'Ab A A# Bb B B# Cb C C# Db D D# Eb E E# Fb F F# Gb G G#'.split(' ');
const MINOR_SCALE = 1;

function readUuid(uuid: ProtobufMessage): string {
  return uuid.getString(UUID.value).toLowerCase();
}

function readTextBox(graphics: ProtobufMessage): TextBox {
  return {
    text: extractRtfText(graphics.getMessage(GRAPHICS.text).getBytes(TEXT.rtf)),
    top: graphics.getMessage(GRAPHICS.bounds).getMessage(BOUNDS.origin).getNumber(POINT.y),
  };
}

function readSlide(action: ProtobufMessage): PresentationSlide {
  const slide = action.getMessage(ACTION.slideType).getMessage(SLIDE_TYPE.presentationSlide);
  return {
    label: action.getMessage(ACTION.label).getString(LABEL.text),
    notes: extractRtfText(slide.getMessage(PRESENTATION_SLIDE.notes).getBytes(NOTES.rtf)),
    textBoxes: slide
      .getMessage(PRESENTATION_SLIDE.slide)
      .getMessages(SLIDE.elements)
      .map(element => element.getMessage(SLIDE_ELEMENT.graphics))
      .filter(graphics => graphics.getNumber(GRAPHICS.hidden) === 0)
      .map(readTextBox),
  };
}

/** Slide order comes from the cue groups, because Mac files store the cues in another order. */
function readGroups(presentation: ProtobufMessage): SlideGroup[] {
  const slidesByCueId = new Map<string, PresentationSlide[]>();
  for (const cue of presentation.getMessages(PRESENTATION.cues)) {
    const actions = cue
      .getMessages(CUE.actions)
      .filter(action => action.hasField(ACTION.slideType));
    slidesByCueId.set(readUuid(cue.getMessage(CUE.uuid)), actions.map(readSlide));
  }

  const groups = presentation.getMessages(PRESENTATION.cueGroups).map(cueGroup => {
    const group = cueGroup.getMessage(CUE_GROUP.group);
    const cueIds = cueGroup.getMessages(CUE_GROUP.cueUuids).map(readUuid);
    return {
      id: readUuid(group.getMessage(GROUP.uuid)),
      name: group.getString(GROUP.name),
      slides: cueIds.flatMap(cueId => slidesByCueId.get(cueId) ?? []),
    };
  });
  const hasGroupedSlides = groups.some(group => group.slides.length > 0);
  return hasGroupedSlides
    ? groups
    : [{ id: '', name: '', slides: [...slidesByCueId.values()].flat() }];
}

function readArrangements(presentation: ProtobufMessage): ParsedArrangement[] {
  const selectedId = readUuid(presentation.getMessage(PRESENTATION.selectedArrangement));
  return presentation.getMessages(PRESENTATION.arrangements).map(arrangement => ({
    name: arrangement.getString(ARRANGEMENT.name),
    sectionIds: arrangement.getMessages(ARRANGEMENT.groupUuids).map(readUuid),
    isDefault: readUuid(arrangement.getMessage(ARRANGEMENT.uuid)) === selectedId,
  }));
}

function readKey(presentation: ProtobufMessage): string {
  const music = presentation.getMessage(PRESENTATION.music);
  const keyField = [MUSIC.userKey, MUSIC.originalKey].find(
    field => music.getBytes(field).length > 0,
  );
  if (keyField === undefined) {
    return (
      music.getString(MUSIC.userKeyName) ||
      music.getString(MUSIC.originalKeyName) ||
      presentation.getString(PRESENTATION.musicKey)
    );
  }
  const key = music.getMessage(keyField);
  const tonic = TONICS[key.getNumber(MUSIC_KEY.tonic)] ?? '';
  return key.getNumber(MUSIC_KEY.scale) === MINOR_SCALE ? `${tonic}m` : tonic;
}

/** Parses a presentation from ProPresenter 7 or later. */
export function parseProPresenter7(bytes: Uint8Array): ParsedSong {
  const presentation = new ProtobufMessage(bytes);
  const ccli = presentation.getMessage(PRESENTATION.ccli);
  return {
    title: ccli.getString(CCLI.title).trim() || presentation.getString(PRESENTATION.name),
    authors: splitAuthors(ccli.getString(CCLI.author) || ccli.getString(CCLI.artistCredits)),
    copyright: `${ccli.getNumber(CCLI.year) || ''} ${ccli.getString(CCLI.publisher)}`,
    key: readKey(presentation),
    ccliNumber: String(ccli.getNumber(CCLI.songNumber) || ''),
    ...convertGroups(readGroups(presentation), readArrangements(presentation)),
  };
}
