import type { Plugin } from 'vite';
// Vite leaves package imports in its configuration to Node, which cannot load TypeScript.
import { formatCssVariables } from '../../packages/core/src/theme';

const pageRoutes = [
  { pattern: /^\/display\/?(\?|$)/, page: '/display.html' },
  { pattern: /^\/f(\/|\?|$)/, page: '/follower.html' },
  { pattern: /^\/(app(\/|\?|$)|\?|$)/, page: '/index.html' },
];

/** Defines the design tokens as CSS custom properties on every page. */
export function injectThemeVariables(): Plugin {
  return {
    name: 'versicle:theme-variables',
    transformIndexHtml: () => [{ tag: 'style', children: formatCssVariables(), injectTo: 'head' }],
  };
}

/** Maps URLs to pages in development, as the Go server does in production. */
export function rewritePageUrls(): Plugin {
  return {
    name: 'versicle:page-urls',
    configureServer(server) {
      server.middlewares.use((request, _response, next) => {
        const route = pageRoutes.find(({ pattern }) => pattern.test(request.url ?? ''));
        request.url = route?.page ?? request.url;
        next();
      });
    },
  };
}

/**
 * Vite emits a module script tag even for an IIFE bundle, and old browsers skip that tag. This
 * replaces it with a classic one, preceded by `polyfillsPath`.
 */
export function loadAsClassicScript(pagePath: string, polyfillsPath: string): Plugin {
  const classicTags = `<script defer src="${polyfillsPath}"></script><script defer`;
  return {
    name: 'versicle:classic-script',
    apply: 'build',
    transformIndexHtml: {
      order: 'post',
      handler: (html, { path }) =>
        path === pagePath ? html.replace('<script type="module" crossorigin', classicTags) : html,
    },
  };
}
