// Serves the web build under /app/, answering deep links with its one page.
import path from 'node:path';
import compress from '@fastify/compress';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';

const PREFIX = '/app';

// Expo puts a content hash in the name of each script and asset.
const HASHED_NAME = /[.-][0-9a-f]{32}[.@]/;

export async function addWebApp(app: FastifyInstance, folder: string): Promise<void> {
  for (const url of ['/', PREFIX]) {
    app.get(url, { schema: { hide: true } }, (_request, reply) => reply.redirect(`${PREFIX}/`));
  }
  await app.register(
    async web => {
      await web.register(compress, { globalDecompression: false });
      await web.register(fastifyStatic, {
        root: path.resolve(folder),
        cacheControl: false,
        suppressWarning: true,
        setHeaders: (reply, file) => {
          const lasting = HASHED_NAME.test(path.basename(file));
          reply.header(
            'cache-control',
            lasting ? 'public, max-age=31536000, immutable' : 'no-cache'
          );
          reply.header('permissions-policy', 'camera=(self), geolocation=(self), microphone=()');
        },
      });
      web.setNotFoundHandler((request, reply) => {
        // A missing script must fail as missing, or a cache would keep the page under its name.
        const [pathname = ''] = request.url.split('?');
        const isPage = ['GET', 'HEAD'].includes(request.method) && path.extname(pathname) === '';
        return isPage ? reply.sendFile('index.html') : reply.code(404).send('Not found');
      });
    },
    { prefix: PREFIX }
  );
}
