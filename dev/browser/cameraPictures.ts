import { DRAWINGS, SCENES } from '../scenes/scenes';
import { bytesOf, toBlob } from './blobStore';
import { drawOnCanvas } from './draw';
import { createBrowserFolder } from './files';

const chosen = createBrowserFolder('camera');

/** Puts pictures in front of the camera. With none, it sees the drawn scenes. */
export async function aimCamera(pictures: Blob[]) {
  await chosen.remove('');
  for (const [index, picture] of pictures.entries())
    await chosen.write(String(index), await bytesOf(picture));
}

/** A temporary JPEG of a drawn scene. */
export async function photographScene(name: string): Promise<string> {
  const drawing = DRAWINGS[name];
  if (!drawing) throw new Error(`No scene is named ${name}. There are: ${Object.keys(DRAWINGS).join(', ')}`);
  return (await drawOnCanvas(drawing, { format: 'jpeg', quality: 0.9 })).uri;
}

/** A temporary file of what the camera sees for its nth shot. The pictures go round. */
export async function cameraPicture(shot: number): Promise<string> {
  const { length } = await chosen.list('');
  if (length > 0) return URL.createObjectURL(toBlob(await chosen.read(String(shot % length))));
  const names = Object.keys(SCENES);
  return photographScene(names[shot % names.length] ?? '');
}
