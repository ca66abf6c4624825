import type { Plugin } from 'vite';

const VIDEO_HOSTS = 'https://www.youtube-nocookie.com https://player.vimeo.com';

/** Puts a Content Security Policy in the built page, so that it holds wherever the files are served. */
export function securityPolicy(backEndOrigins: string[]): Plugin {
  const backEnd = backEndOrigins.join(' ');
  const content = [
    "default-src 'self'",
    // React Native for Web and styled-components write their styles as the app runs.
    "style-src 'self' 'unsafe-inline'",
    `connect-src 'self' blob: ${backEnd}`,
    `img-src 'self' data: blob: ${backEnd}`,
    `frame-src blob: ${VIDEO_HOSTS}`,
    "base-uri 'none'",
    "form-action 'none'",
  ].join('; ');
  return {
    name: 'security-policy',
    apply: 'build',
    transformIndexHtml: () => [
      {
        tag: 'meta',
        attrs: { 'http-equiv': 'Content-Security-Policy', content },
      },
    ],
  };
}
