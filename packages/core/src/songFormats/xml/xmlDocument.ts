import { XMLParser, XMLValidator } from 'fast-xml-parser';
import { ImportError } from '../importError';

export interface XmlElement {
  name: string;
  attributes: Record<string, string | undefined>;
  /** Text and elements in document order, because chords occur inside words. */
  children: (XmlElement | string)[];
}

/** fast-xml-parser's ordered form: one key is the element's name, and ":@" holds its attributes. */
export type OrderedNode = Record<string, unknown>;

const parser = new XMLParser({
  preserveOrder: true,
  htmlEntities: true,
  trimValues: false,
  parseTagValue: false,
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
  ignoreDeclaration: true,
  ignorePiTags: true,
  maxNestedTags: 50,
});

function convertNode(node: OrderedNode): XmlElement | string {
  const name = Object.keys(node).find(key => key !== ':@') ?? '';
  if (name === '#text') {
    return String(node[name]);
  }
  return {
    name,
    // fast-xml-parser does not type its output.
    attributes: (node[':@'] ?? {}) as XmlElement['attributes'],
    children: (node[name] as OrderedNode[]).map(convertNode),
  };
}

export function isElement(node: XmlElement | string): node is XmlElement {
  return typeof node !== 'string';
}

/** Returns the root element of `xml`. */
export function parseXml(xml: string): XmlElement {
  // No song format declares entities, and refusing them rules out entity expansion.
  if (xml.includes('<!ENTITY')) {
    throw new ImportError('expansion_limit', 'XML declares entities');
  }
  const validation = XMLValidator.validate(xml);
  if (validation !== true) {
    const { line, msg } = validation.err;
    throw new ImportError('malformed_file', `invalid XML at line ${line}: ${msg}`);
  }
  const root = (parser.parse(xml) as OrderedNode[]).map(convertNode).find(isElement);
  if (!root) {
    throw new ImportError('malformed_file', 'XML has no root element');
  }
  return root;
}

/** Returns the descendants of `parent` named `name`, without searching inside a match. */
export function findElements(parent: XmlElement, name: string): XmlElement[] {
  return parent.children
    .filter(isElement)
    .flatMap(child => (child.name === name ? [child] : findElements(child, name)));
}

export function getText(node: XmlElement | string): string {
  return isElement(node) ? node.children.map(getText).join('') : node;
}

/** Returns the text of the first descendant named `name`, or an empty string. */
export function findText(parent: XmlElement, name: string): string {
  return getText(findElements(parent, name)[0] ?? '');
}
