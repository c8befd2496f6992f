import multipart from '@fastify/multipart';
import { getPhoto, MAX_PHOTO_MB, uploadPhoto } from '@sentier/core/api/photos';
import type { FastifyRequest } from 'fastify';
import type { Feature } from '../http/api';
import { invalid, notFound, Refusal } from '../http/refusal';
import { repeatWhileOpen } from '../http/repeat';
import { sweepPhotos } from './cleanUp';
import { readPhoto } from './read';
import { receivePhoto } from './receive';
import { isVisibleTo } from './usage';

const MAX_PHOTO_BYTES = MAX_PHOTO_MB * 2 ** 20;
const FORM_OVERHEAD_BYTES = 2 ** 16;
const SWEEP_EVERY_MS = 3_600_000;

const tooLarge = (): Refusal =>
  new Refusal(413, 'photo_too_large', `photo: Larger than ${MAX_PHOTO_MB} MB`, 'photo');

/** The bytes of the one file in a multipart request. */
async function* fileIn(request: FastifyRequest): AsyncIterable<Buffer> {
  if (Number(request.headers['content-length']) > MAX_PHOTO_BYTES + FORM_OVERHEAD_BYTES) throw tooLarge();
  try {
    // The parser would wait for ever on a connection that closed before it started.
    if (request.raw.destroyed) throw new Error('The caller has left');
    const part = await request.file();
    if (!part) throw new Error('The form has no file');
    let sizeBytes = 0;
    for await (const chunk of part.file) {
      sizeBytes += chunk.length;
      if (sizeBytes > MAX_PHOTO_BYTES) throw tooLarge();
      yield chunk;
    }
  } catch (error) {
    if (error instanceof Refusal) throw error;
    throw invalid('photo', 'Expected a complete multipart form with one file');
  }
}

export const photosApi: Feature = async (api, services) => {
  const { db } = services;
  await api.app.register(multipart, {
    limits: { fileSize: MAX_PHOTO_BYTES + FORM_OVERHEAD_BYTES, files: 1, fields: 8, fieldSize: 1024 },
  });

  api.serve(uploadPhoto, ({ viewer, request }) => receivePhoto(services, viewer.id, fileIn(request)));

  api.serve(getPhoto, async ({ params, query, viewer, reply }) => {
    const photo = await db
      .selectFrom('photos')
      .select((eb) => ['storagePath', eb.parens(isVisibleTo(eb, null)).as('isPublic')])
      .where('id', '=', params.id)
      .where((eb) => isVisibleTo(eb, viewer))
      .executeTakeFirst();
    if (!photo) throw notFound('photo');
    const bytes = await readPhoto(services, photo.storagePath, query.size);
    // Never in a shared cache, and for an hour only: a photo can be hidden or deleted.
    return reply
      .type('image/jpeg')
      .header('cache-control', photo.isPublic ? 'private, max-age=3600' : 'no-store')
      .send(bytes);
  });

  repeatWhileOpen(api.app, SWEEP_EVERY_MS, () => sweepPhotos(services));
};
