import type { Photo } from '@batente/engines';
import { createActor, type Cue, type Footage } from './actor.ts';

/** Reads the screen as a person would: they turn so that their face in the preview points where the arrow does. */
function cueOnScreen(): Cue {
  const [video, arrow] = [
    document.querySelector('video'),
    document.querySelector('[data-testid=turn-arrow]'),
  ];
  if (!video || !arrow)
    return /close your eyes|feche os olhos/i.test(document.body.textContent) ? 'closed' : 'rest';
  const centreOf = (element: Element) => {
    const { left, right } = element.getBoundingClientRect();
    return (left + right) / 2;
  };
  const isMirror = new DOMMatrix(getComputedStyle(video).transform).a < 0;
  return centreOf(arrow) < centreOf(video) === isMirror ? 'left' : 'right';
}

async function bitmapOf({ uri }: Photo): Promise<HTMLImageElement> {
  const image = Object.assign(new Image(), { src: uri });
  await image.decode();
  return image;
}

/**
 * Runs in the page, in place of its camera. `testCamera.footage` is who stands there, `testCamera.held` a picture
 * that they hold up instead, and `testCamera.answer` changes what they do about a cue.
 */
export function install(footage: Footage<Photo>, framesPerSecond: number): void {
  const camera = { footage, held: null as Photo | null, answer: (cue: Cue) => cue };
  Object.assign(globalThis, { testCamera: camera });
  const images = new Map<string, Promise<HTMLImageElement>>();

  if (!navigator.mediaDevices) return;
  navigator.mediaDevices.getUserMedia = async () => {
    const canvas = document.createElement('canvas');
    const stream = canvas.captureStream();
    // The eyes stay closed for long enough that a busy machine still studies a frame of them.
    const manner = { reactionMs: () => 200, closedMs: () => 1000 };
    let cast = { footage: camera.footage, actor: createActor(camera.footage, manner) };

    const timer = setInterval(async () => {
      if (!stream.active) return clearInterval(timer);
      if (cast.footage !== camera.footage)
        cast = { footage: camera.footage, actor: createActor(camera.footage, manner) };
      const photo = camera.held ?? cast.actor(performance.now(), camera.answer(cueOnScreen()));
      if (!images.has(photo.uri)) images.set(photo.uri, bitmapOf(photo));
      const image = await images.get(photo.uri)!;
      Object.assign(canvas, { width: image.width, height: image.height });
      canvas.getContext('2d')!.drawImage(image, 0, 0);
    }, 1000 / framesPerSecond);
    return stream;
  };
}
