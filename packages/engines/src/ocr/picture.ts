/** One byte for each pixel, row by row. 0 is black. */
export interface Picture {
  width: number;
  height: number;
  shades: Uint8Array;
}

/** A part of a photo. Its edges are in the photo's pixels, measured along axes that are turned by `angle`. */
export interface View {
  angle: number;
  left: number;
  top: number;
  right: number;
  bottom: number;
  scale: number;
}

export function wholeOf({ width, height }: ImageBitmap, longSide: number): View {
  return {
    angle: 0,
    left: 0,
    top: 0,
    right: width,
    bottom: height,
    scale: longSide / Math.max(width, height),
  };
}

export function quarterTurned({ angle, left, top, right, bottom, scale }: View): View {
  return { angle: angle + Math.PI / 2, left: top, top: -right, right: bottom, bottom: -left, scale };
}

export function upsideDown(picture: Picture): Picture {
  return { ...picture, shades: picture.shades.slice().reverse() };
}

export function draw(photo: ImageBitmap, { angle, left, top, right, bottom, scale }: View): Picture {
  const [width, height] = [Math.ceil((right - left) * scale), Math.ceil((bottom - top) * scale)];
  const pen = new OffscreenCanvas(width, height).getContext('2d', {
    willReadFrequently: true,
  }) as OffscreenCanvasRenderingContext2D;
  pen.fillStyle = 'white';
  pen.fillRect(0, 0, width, height);
  pen.imageSmoothingQuality = 'medium';
  pen.scale(scale, scale);
  pen.translate(-left, -top);
  pen.rotate(-angle);
  pen.drawImage(photo, 0, 0);

  const { data } = pen.getImageData(0, 0, width, height);
  const shades = new Uint8Array(width * height);
  for (let pixel = 0; pixel < shades.length; pixel++) {
    shades[pixel] =
      ((data[pixel * 4] ?? 0) * 5 + (data[pixel * 4 + 1] ?? 0) * 9 + (data[pixel * 4 + 2] ?? 0) * 2) >> 4;
  }
  return { width, height, shades };
}

/** PGM is a header and the raw bytes, so Tesseract gets the picture without any packing and unpacking. */
export function asPgm({ width, height, shades }: Picture): Blob {
  return new Blob([`P5\n${width} ${height}\n255\n`, shades as Uint8Array<ArrayBuffer>]);
}
