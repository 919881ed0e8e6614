import { BinaryWriter, WireType } from '@bufbuild/protobuf/wire';
import { toBase64 } from '@exodus/bytes/base64.js';
import { strToU8 } from 'fflate';
import type { PickedDocument } from '../../platform';

/** `slides` hold the RTF body of each slide, or of each of its text boxes. */
export interface GroupFixture {
  name: string;
  slides: (string | string[])[];
  notes?: string;
}

export interface PresentationFixture {
  title: string;
  ccliNumber: number;
  groups: GroupFixture[];
  /** Each arrangement lists group indexes. */
  arrangements: number[][];
  selectedArrangementIndex: number;
}

const defaultPresentation: PresentationFixture = {
  title: 'Blessed Assurance',
  ccliNumber: 22324,
  groups: [
    {
      name: 'Verse 1',
      slides: [
        'Blessed assurance, Jesus is mine\\par O what a foretaste of glory divine',
        'Heir of salvation, purchase of God\\par Born of His Spirit, washed in His blood',
      ],
    },
    {
      name: 'Chorus',
      slides: ['This is my story, this is my song\\par Praising my Saviour all the day long'],
    },
  ],
  arrangements: [],
  selectedArrangementIndex: -1,
};

export function createDocument(name: string, content: string | Uint8Array): PickedDocument {
  const bytes = typeof content === 'string' ? strToU8(content) : content;
  return { name, sizeBytes: bytes.length, readBytes: async () => bytes };
}

/** The colour table gives a text box the size that it has in real files. */
function buildRtf(body: string) {
  const colorTable = '\\red255\\green255\\blue255;'.repeat(40);
  return strToU8(
    `{\\rtf1\\ansi{\\fonttbl\\f0\\fnil Arial;}{\\colortbl;${colorTable}}\\f0 ${body}}`,
  );
}

type ProtobufValue = string | number | Uint8Array | ProtobufFields;
interface ProtobufFields {
  [fieldNumber: number]: ProtobufValue | ProtobufValue[];
}

export function encodeMessage(fields: ProtobufFields): Uint8Array {
  const writer = new BinaryWriter();
  for (const [key, values] of Object.entries(fields)) {
    for (const value of [values].flat()) {
      const isNumber = typeof value === 'number';
      writer.tag(Number(key), isNumber ? WireType.Varint : WireType.LengthDelimited);
      if (isNumber) {
        writer.uint32(value);
      } else if (typeof value === 'string') {
        writer.string(value);
      } else {
        writer.bytes(ArrayBuffer.isView(value) ? (value as Uint8Array) : encodeMessage(value));
      }
    }
  }
  return writer.finish();
}

/** Stores the cues in reverse order, since Mac files do not store them in slide order. */
export function buildProPresenter7(overrides: Partial<PresentationFixture> = {}) {
  const fixture = { ...defaultPresentation, ...overrides };
  const cues = fixture.groups.flatMap(({ slides, notes = '' }, groupIndex) =>
    slides.map((slide, slideIndex) => {
      const elements = [slide].flat().map(body => ({ 1: { 13: { 5: buildRtf(body) } } }));
      return {
        1: { 1: `cue-${groupIndex}-${slideIndex}` },
        10: { 23: { 2: { 1: { 1: elements }, 2: { 1: buildRtf(notes) } } } },
      };
    }),
  );
  return encodeMessage({
    1: { 1: 1 },
    3: 'Presentation name',
    10: { 1: `arrangement-${fixture.selectedArrangementIndex}` },
    11: fixture.arrangements.map((groupIndexes, index) => ({
      1: { 1: `arrangement-${index}` },
      2: `Arrangement ${index}`,
      3: groupIndexes.map(groupIndex => ({ 1: `group-${groupIndex}` })),
    })),
    12: fixture.groups.map(({ name, slides }, groupIndex) => ({
      1: { 1: { 1: `group-${groupIndex}` }, 2: name },
      2: slides.map((_, slideIndex) => ({ 1: `cue-${groupIndex}-${slideIndex}` })),
    })),
    13: cues.reverse(),
    14: {
      1: 'Fanny Crosby | Phoebe Knapp',
      3: fixture.title,
      4: 'Public Domain',
      5: 1873,
      6: fixture.ccliNumber,
    },
  });
}

function buildXmlSlide(version: number, slide: string | string[], attributes: string) {
  const elements = [slide].flat().map(body => {
    const rtf = toBase64(buildRtf(body));
    return version === 6
      ? `<RVTextElement><NSString rvXMLIvarName="RTFData">${rtf}</NSString></RVTextElement>`
      : `<RVTextElement RTFData="${rtf}"/>`;
  });
  return `<RVDisplaySlide ${attributes}><displayElements>${elements.join('')}</displayElements></RVDisplaySlide>`;
}

export function buildProPresenterXml(
  version: 4 | 5 | 6,
  overrides: Partial<PresentationFixture> = {},
) {
  const fixture = { ...defaultPresentation, ...overrides };
  const groups = fixture.groups.map(({ name, slides, notes = '' }, index) => {
    const attributes = `label="${version === 4 ? name : ''}" notes="${notes}"`;
    const content = slides.map(slide => buildXmlSlide(version, slide, attributes)).join('');
    return version === 4
      ? content
      : `<RVSlideGrouping name="${name}" uuid="group-${index}">${content}</RVSlideGrouping>`;
  });
  const arrangements = fixture.arrangements.map((groupIndexes, index) => {
    const references = groupIndexes.map(groupIndex =>
      version === 6
        ? `<NSString>group-${groupIndex}</NSString>`
        : `<NSMutableString serialization-native-value="group-${groupIndex}"/>`,
    );
    return `<RVSongArrangement name="Arrangement ${index}" uuid="arrangement-${index}">${references.join('')}</RVSongArrangement>`;
  });
  const [author, year, songNumber] =
    version === 6
      ? ['CCLIAuthor', 'CCLICopyrightYear', 'CCLISongNumber']
      : ['author', 'CCLICopyrightInfo', 'CCLILicenseNumber'];
  return strToU8(
    `<RVPresentationDocument versionNumber="${version}00" CCLISongTitle="${fixture.title}"
      ${author}="Fanny Crosby | Phoebe Knapp" ${year}="1873" CCLIPublisher="Public Domain"
      ${songNumber}="${fixture.ccliNumber}"
      selectedArrangementID="arrangement-${fixture.selectedArrangementIndex}">
      ${groups.join('')}${arrangements.join('')}
    </RVPresentationDocument>`,
  );
}

export function buildOpenLyrics(verses: string, properties = '', title = 'Abide with Me') {
  return `<?xml version="1.0" encoding="UTF-8"?>
    <song xmlns="http://openlyrics.info/namespace/2009/song" version="0.9">
      <properties><titles><title>${title}</title></titles>${properties}</properties>
      <lyrics>${verses}</lyrics>
    </song>`;
}

export function buildOpenSong(lyrics: string, elements = '<title>Abide with Me</title>') {
  return `<?xml version="1.0" encoding="UTF-8"?>\n<song>${elements}<lyrics>${lyrics}</lyrics></song>`;
}
