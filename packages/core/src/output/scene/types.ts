import type { LiveMedia, Style } from '../../api';
import type { Gradient } from '../backgrounds';

export interface Size {
  width: number;
  height: number;
}

/** A rectangle in canvas pixels. It is also a valid CSS and React Native style. */
export interface Frame extends Size {
  left: number;
  top: number;
}

export interface Typeface {
  family: Style['font'] | 'mono';
  weight: 500 | 700;
}

/** Returns the width of one row of `text`, in em. */
export type TextMeasurer = (text: string, typeface: Typeface) => number;

export interface Canvas extends Size {
  measureText: TextMeasurer;
}

export interface BoxNode {
  type: 'box';
  frame: Frame;
  color: string;
  radius: number;
}

export interface GradientNode {
  type: 'gradient';
  frame: Frame;
  gradient: Gradient;
}

/** One line of text, already broken into rows. A view must not wrap it again. */
export interface TextNode {
  type: 'text';
  frame: Frame;
  rows: string[];
  typeface: Typeface;
  fontSize: number;
  rowHeight: number;
  color: string;
  alignment: Style['alignment'];
  direction: 'ltr' | 'rtl';
  effect?: { kind: 'shadow' | 'outline'; color: string };
  language?: string;
}

export interface ImageNode {
  type: 'image';
  frame: Frame;
  url: string;
  fit: LiveMedia['fit'];
  /** Empty for a decorative image. */
  description: string;
}

export interface VideoNode {
  type: 'video';
  frame: Frame;
  url: string;
  fit: LiveMedia['fit'];
  hasSound: boolean;
  /** The start of playback in device time. Null for a background, which loops. */
  startedAtMs: number | null;
}

export interface QrCodeNode {
  type: 'qrCode';
  frame: Frame;
  value: string;
  description: string;
}

export type SceneNode = BoxNode | GradientNode | TextNode | ImageNode | VideoNode | QrCodeNode;

export type LayerName =
  | 'background'
  | 'slide'
  | 'copyright'
  | 'caption'
  | 'header'
  | 'notes'
  | 'next'
  | 'message'
  | 'followCode'
  | 'pairing'
  | 'offline';

/** A group of absolutely positioned nodes. The DOM and native views only paint these. */
export interface SceneLayer {
  name: LayerName;
  /** A view crossfades the layer when this value changes. */
  contentKey?: string;
  nodes: SceneNode[];
}
