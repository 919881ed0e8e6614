import { applyAlpha, type TextNode } from '@versicle/core/output';
import type { ReactElement } from 'react';
import { fontFamilies } from './fonts';
import styles from './output.module.css';

const OUTLINE_WIDTH_EM = 0.05;
const OUTLINE_SHADOW_COUNT = 16;

function formatTextShadow({ kind, color }: NonNullable<TextNode['effect']>): string {
  if (kind === 'shadow') {
    return `0 0.04em 0.16em ${applyAlpha(color, 0.75)}`;
  }
  // A ring of shadows, because without paint-order a text stroke would cover part of each glyph.
  return Array.from({ length: OUTLINE_SHADOW_COUNT }, (_, shadowIndex) => {
    const angle = (2 * Math.PI * shadowIndex) / OUTLINE_SHADOW_COUNT;
    const offsetX = (Math.cos(angle) * OUTLINE_WIDTH_EM).toFixed(3);
    const offsetY = (Math.sin(angle) * OUTLINE_WIDTH_EM).toFixed(3);
    return `${offsetX}em ${offsetY}em 0 ${color}`;
  }).join(', ');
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
