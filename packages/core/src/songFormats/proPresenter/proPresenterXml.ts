import { fromBase64 } from '@exodus/bytes/base64.js';
import { splitAuthors, type ParsedArrangement, type ParsedSong } from '../parsedSong';
import { extractRtfText } from '../rtf';
import { findElements, findText, getText, type XmlElement } from '../xml/xmlDocument';
import { convertGroups, type PresentationSlide, type SlideGroup, type TextBox } from './slides';

// Versions 4 and 5 store values in attributes. Version 6 moved them into child elements.

function readTextBox(element: XmlElement): TextBox {
  const rtfElement = findElements(element, 'NSString').find(
    child => child.attributes.rvXMLIvarName === 'RTFData',
  );
  const base64 = element.attributes.RTFData ?? getText(rtfElement ?? '');
  const top =
    findElements(element, '_-RVRect3D-_position')[0]?.attributes.y ??
    findText(element, 'RVRect3D').split(' ')[1];
  return { text: extractRtfText(fromBase64(base64.replace(/\s/g, ''))), top: Number(top) || 0 };
}

function readSlide(element: XmlElement): PresentationSlide {
  return {
    label: element.attributes.label ?? '',
    notes: element.attributes.notes ?? '',
    textBoxes: findElements(element, 'RVTextElement').map(readTextBox),
  };
}

function readGroup(element: XmlElement, index: number): SlideGroup {
  return {
    id: element.attributes.uuid ?? String(index),
    name: element.attributes.name ?? '',
    slides: findElements(element, 'RVDisplaySlide').map(readSlide),
  };
}

function readArrangement(element: XmlElement, selectedId: string | undefined): ParsedArrangement {
  const references = ['NSMutableString', 'NSString'].flatMap(name => findElements(element, name));
  return {
    name: element.attributes.name ?? '',
    sectionIds: references.map(
      reference => reference.attributes['serialization-native-value'] ?? getText(reference).trim(),
    ),
    isDefault: selectedId !== undefined && element.attributes.uuid === selectedId,
  };
}

/** Parses a ProPresenter 4, 5 or 6 document. */
export function parseProPresenterXml(root: XmlElement): ParsedSong {
  const { attributes } = root;
  const groupElements = findElements(root, 'RVSlideGrouping');
  const groups = (groupElements.length > 0 ? groupElements : [root]).map(readGroup);
  const arrangements = findElements(root, 'RVSongArrangement').map(element =>
    readArrangement(element, attributes.selectedArrangementID),
  );
  const year = attributes.CCLICopyrightYear ?? attributes.CCLICopyrightInfo ?? '';
  const author =
    attributes.CCLIAuthor || attributes.author || attributes.CCLIArtistCredits || attributes.artist;
  return {
    title: attributes.CCLISongTitle,
    authors: splitAuthors(author ?? ''),
    copyright: `${year} ${attributes.CCLIPublisher ?? ''}`,
    // Before version 6, CCLILicenseNumber holds the song number.
    ccliNumber: attributes.CCLISongNumber ?? attributes.CCLILicenseNumber,
    ...convertGroups(groups, arrangements),
  };
}
