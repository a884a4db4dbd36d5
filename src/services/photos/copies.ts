import pLimit from 'p-limit';
import { IMAGES_AT_ONCE, MARKED_MASTER_QUALITY } from '@/constants/photos';
import { REBUILT_FOLDERS } from '@/constants/storage';
import { marksSvg } from '@/report/marks';
import type { Photo, Rotation } from '@/types/photo';
import { digestOf } from '@/utils/digest';
import { AppError, isDiskFull } from '@/utils/errors';
import { perApp } from '../perApp';
import type { ImageFile } from '../ports/images';
import type { Services } from '../services';

interface CopySpec {
  longEdge: number;
  quality: number;
  rotation: Rotation;
}

const workshopOf = perApp(() => ({
  inTurn: pLimit(IMAGES_AT_ONCE),
  underWay: new Map<string, Promise<void>>(),
  failedIds: new Set<string>(),
}));

export const hasFailedToDecode = (services: Services, photo: Photo) =>
  workshopOf(services).failedIds.has(photo.id);

/** A stored file never changes, so any other size means that it is missing or damaged. */
export const hasWholeFile = async ({ files }: Services, photo: Photo) =>
  (await files.documents.size(photo.filePath)) === photo.byteSize;

export async function requireWholeFile(services: Services, photo: Photo) {
  if (!(await hasWholeFile(services, photo))) throw new AppError('photos.errors.unreadable');
}

export async function originalUri(services: Services, photo: Photo): Promise<string> {
  await requireWholeFile(services, photo);
  return services.files.documents.uri(photo.filePath);
}

const marksKey = ({ marks }: Pick<Photo, 'marks'>) =>
  marks.length > 0 ? digestOf(marks).slice(0, 20) : 'plain';

/** Makes a cached file unless it is there. Callers who ask at the same time share the work. */
function ensure(services: Services, path: string, make: () => Promise<ImageFile>): Promise<void> {
  const { cache } = services.files;
  const { underWay } = workshopOf(services);
  const makeIfMissing = async () => {
    if (!(await cache.size(path))) await cache.adopt((await make()).uri, path);
  };
  const work = underWay.get(path) ?? makeIfMissing().finally(() => underWay.delete(path));
  underWay.set(path, work);
  return work;
}

async function decoding(services: Services, photo: Photo, work: () => Promise<ImageFile>) {
  const { inTurn, failedIds } = workshopOf(services);
  try {
    const image = await inTurn(work);
    failedIds.delete(photo.id);
    return image;
  } catch (cause) {
    if (isDiskFull(cause)) throw cause;
    failedIds.add(photo.id);
    throw new AppError('photos.errors.unreadable', {}, { cause });
  }
}

/** Marks are burned in once, at full size, so that no covered pixel ever reaches the resizer. */
async function markedUri(services: Services, photo: Photo): Promise<string> {
  const backgroundUri = await originalUri(services, photo);
  if (photo.marks.length === 0) return backgroundUri;

  const path = `copies/${photo.id}/${marksKey(photo)}.jpg`;
  const drawing = {
    svg: marksSvg(photo.marks, photo),
    width: photo.width,
    height: photo.height,
    backgroundUri,
  };
  const draw = () => services.images.draw(drawing, { format: 'jpeg', quality: MARKED_MASTER_QUALITY });
  await ensure(services, path, () => decoding(services, photo, draw));
  return services.files.cache.uri(path);
}

/** The cache path of a JPEG of the photo with its marks. It is made again if the system has removed it. */
export async function cachedCopy(
  services: Services,
  folder: (typeof REBUILT_FOLDERS)[number],
  photo: Photo,
  { longEdge, quality, rotation }: CopySpec,
): Promise<string> {
  const path = `${folder}/${photo.id}/${marksKey(photo)}-${longEdge}-${Math.round(quality * 100)}-${rotation}.jpg`;
  await ensure(services, path, async () => {
    const source = await markedUri(services, photo);
    return decoding(services, photo, () =>
      services.images.resize(source, longEdge, { format: 'jpeg', quality }, rotation),
    );
  });
  return path;
}

export async function removeCopies({ files }: Services, photoIds: string[]) {
  for (const id of photoIds) {
    for (const folder of REBUILT_FOLDERS) await files.cache.remove(`${folder}/${id}`);
  }
}
