import { parse, type Declaration } from 'postcss';
import parseValue from 'postcss-value-parser';
import { compatibilityData, isSupported } from './compatibility';

const { properties, selectors, 'at-rules': atRules } = compatibilityData.css;
// MDN's data has no index of functions or units by name, so the supported ones are listed.
const SUPPORTED_FUNCTION =
  /^(var|calc|url|format|rgba?|hsla?|(linear|radial)-gradient|cubic-bezier|(translate|scale|rotate)[XYZ]?)$/;
const SUPPORTED_UNIT = /^(|%|px|pt|r?em|ch|vw|vh|vmin|vmax|deg|m?s)$/;
const HEX_COLOR_WITH_ALPHA = /^#([0-9a-f]{4}|[0-9a-f]{8})$/i;

function isValueNodeSupported(property: string, node: parseValue.Node): boolean {
  if (node.type === 'function') {
    const isSpaceSeparatedColor =
      /^(rgb|hsl)/.test(node.value) && !node.nodes.some(child => child.value === ',');
    return SUPPORTED_FUNCTION.test(node.value) && !isSpaceSeparatedColor;
  }
  if (node.type !== 'word') {
    return true;
  }
  const dimension = parseValue.unit(node.value);
  if (dimension) {
    return SUPPORTED_UNIT.test(dimension.unit);
  }
  const keyword = properties?.[property]?.[node.value];
  return keyword ? isSupported(keyword) : !HEX_COLOR_WITH_ALPHA.test(node.value);
}

function isDeclarationSupported({ prop: property, value }: Declaration): boolean {
  let isValueSupported = true;
  parseValue(value).walk(node => {
    isValueSupported &&= isValueNodeSupported(property, node);
  });
  const isPropertySupported = property.startsWith('--') || isSupported(properties?.[property]);
  return isPropertySupported && isValueSupported;
}

/** Lists the at-rules, selectors and declarations in `source` that Chromium 53 would drop. */
export function findUnsupportedCss(source: string): string[] {
  const features = new Set<string>();
  const root = parse(source);
  // A font loads the same without the descriptors that an old browser ignores (font-display).
  root.walkAtRules('font-face', rule => void rule.remove());
  root.walkAtRules(({ name }) => {
    if (!isSupported(atRules?.[name])) {
      features.add(`@${name}`);
    }
  });
  root.walkRules(({ selector }) => {
    const pseudoNames = selector.match(/(?<=:)[\w-]+/g) ?? [];
    if (pseudoNames.some(name => !isSupported(selectors?.[name]))) {
      features.add(selector);
    }
  });
  root.walkDecls(declaration => {
    if (!isDeclarationSupported(declaration)) {
      features.add(declaration.toString());
    }
  });
  return [...features];
}
