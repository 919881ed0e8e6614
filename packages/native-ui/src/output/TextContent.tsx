import { applyAlpha, outlineOffsetsEm, textShadow, type TextNode } from '@versicle/core/output';
import type { ReactElement } from 'react';
import { Text, type TextStyle } from 'react-native';
import { getFontFamily } from './fonts';

const alignmentRatios = { left: 0, center: 0.5, right: 1 };

function getTextStyle(node: TextNode): TextStyle {
  // The row widths are estimates, so the text gets extra width in which it cannot wrap again.
  const extraWidth = node.frame.width / 2;
  return {
    position: 'absolute',
    left: -extraWidth * alignmentRatios[node.alignment],
    width: node.frame.width + extraWidth,
    color: node.color,
    fontFamily: getFontFamily(node.typeface),
    fontSize: node.fontSize,
    lineHeight: node.rowHeight,
    includeFontPadding: false,
    textAlign: node.alignment,
    writingDirection: node.direction,
    ...(node.effect?.kind === 'shadow' && {
      textShadowColor: applyAlpha(node.effect.color, textShadow.alpha),
      textShadowOffset: { width: 0, height: textShadow.offsetEm * node.fontSize },
      textShadowRadius: textShadow.blurEm * node.fontSize,
    }),
  };
}

export function TextContent({ node }: { node: TextNode }): ReactElement {
  const { effect, fontSize } = node;
  const text = node.rows.join('\n');
  const style = getTextStyle(node);

  // React Native has no text stroke, so an outline is a ring of offset copies.
  return (
    <>
      {effect?.kind === 'outline' &&
        outlineOffsetsEm.map(({ x, y }, offsetIndex) => (
          <Text
            key={offsetIndex}
            aria-hidden
            allowFontScaling={false}
            style={[
              style,
              {
                color: effect.color,
                transform: [{ translateX: x * fontSize }, { translateY: y * fontSize }],
              },
            ]}
          >
            {text}
          </Text>
        ))}
      <Text allowFontScaling={false} style={style}>
        {text}
      </Text>
    </>
  );
}
