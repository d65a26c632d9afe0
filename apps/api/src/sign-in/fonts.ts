import { readFile } from 'node:fs/promises';

import type { FastifyPluginAsync } from 'fastify';

const FONTS = [
  { weight: 400, style: '400Regular' },
  { weight: 600, style: '600SemiBold' },
  { weight: 700, style: '700Bold' },
].map(({ weight, style }) => ({
  weight,
  url: `/auth/fonts/figtree-${weight}.ttf`,
  modulePath: `@expo-google-fonts/figtree/${style}/Figtree_${style}.ttf`,
}));

export const FONT_FACE_RULES = FONTS.map(
  ({ weight, url }) =>
    `@font-face { font-family: Figtree; font-weight: ${weight}; font-display: swap; src: url(${url}); }`,
).join('\n');

export const fontRoutes: FastifyPluginAsync = async (app) => {
  for (const { url, modulePath } of FONTS) {
    const content = await readFile(require.resolve(modulePath));
    app.get(url, { config: { isPublic: true }, schema: { hide: true } }, (_request, reply) =>
      reply.type('font/ttf').header('cache-control', 'public, max-age=86400').send(content),
    );
  }
};
