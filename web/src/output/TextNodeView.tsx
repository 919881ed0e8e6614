import { applyAlpha, outlineOffsetsEm, textShadow, type TextNode } from '@versicle/core/output';
import type { ReactElement } from 'react';
import { fontFamilies } from './fonts';
import styles from './output.module.css';

function formatTextShadow({ kind, color }: NonNullable<TextNode['effect']>): string {
  if (kind === 'shadow') {
    const { offsetEm, blurEm, alpha } = textShadow;
    return `0 ${offsetEm}em ${blurEm}em ${applyAlpha(color, alpha)}`;
  }
  // A ring of shadows, because without paint-order a text stroke would cover part of each glyph.
  return outlineOffsetsEm
    .map(({ x, y }) => `${x.toFixed(3)}em ${y.toFixed(3)}em 0 ${color}`)
    .join(', ');
}

export function TextNodeView({ node }: { node: TextNode }): ReactElement {
  return (
    <p
      className={styles.text}
      dir={node.direction}
      lang={node.language}
      style={{
        ...node.frame,
        color: node.color,
        fontFamily: fontFamilies[node.typeface.family],
        fontWeight: node.typeface.weight,
        fontSize: node.fontSize,
        lineHeight: `${node.rowHeight}px`,
        textAlign: node.alignment,
        textShadow: node.effect && formatTextShadow(node.effect),
      }}
    >
      {node.rows.map(row => `${row}\n`).join('')}
    </p>
  );
}
