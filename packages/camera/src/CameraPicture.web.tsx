import type { Photo } from '@batente/engines';
import { type ReactNode, useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';
import type { CameraPictureProps } from './interfaces';
import { loadQrDecoder } from './qr-decoder';

const SCAN_EVERY_MS = 100;

/** Each photo is a new frame, so that a slow camera is not mistaken for a quick one that shows jumps. */
async function nextFrameOf(video: HTMLVideoElement): Promise<Photo> {
  await new Promise((resolve) => video.requestVideoFrameCallback(resolve));
  const canvas = document.createElement('canvas');
  canvas.width = video.videoWidth;
  canvas.height = video.videoHeight;
  canvas.getContext('2d', { alpha: false })?.drawImage(video, 0, 0);
  return { uri: canvas.toDataURL('image/jpeg', 0.9) };
}

/**
 * expo-camera's web view leaves a camera on that opens after the view is gone, asks for manual focus,
 * and takes no frame from a stream that WebKit has not fully buffered. This one owns its stream instead.
 */
export function CameraPicture({ facing, ref, onCode, onFailure }: CameraPictureProps): ReactNode {
  const video = useRef<HTMLVideoElement>(null);
  const opening = useRef<Promise<MediaStream>>(null);
  const fail = useEffectEvent(() => onFailure?.());
  const report = useEffectEvent((code: string) => onCode?.(code));

  useEffect(() => {
    let closed = false;
    const stream = navigator.mediaDevices.getUserMedia({
      video: { facingMode: facing === 'front' ? 'user' : 'environment' },
    });
    opening.current = stream;
    stream.then(
      (opened) => {
        if (closed || !video.current) return;
        video.current.srcObject = opened;
        for (const track of opened.getTracks()) track.addEventListener('ended', () => fail());
      },
      () => closed || fail(),
    );
    return () => {
      closed = true;
      stream.then(
        (opened) => opened.getTracks().forEach((track) => track.stop()),
        () => undefined,
      );
    };
  }, [facing]);

  const scans = onCode !== undefined;
  useEffect(() => {
    if (!scans) return;
    let closed = false;
    async function scan(): Promise<void> {
      const decoder = await loadQrDecoder();
      while (!closed && video.current) {
        // A video that has no frame yet cannot be read.
        const codes = await decoder.detect(video.current).catch(() => []);
        if (!closed) for (const { rawValue } of codes) report(rawValue);
        await new Promise((resolve) => setTimeout(resolve, SCAN_EVERY_MS));
      }
    }
    scan().catch(() => closed || fail());
    return () => void (closed = true);
  }, [scans]);

  useImperativeHandle(
    ref,
    () => ({
      async takePhoto() {
        await opening.current;
        if (!video.current) throw new Error('The camera is closed.');
        return nextFrameOf(video.current);
      },
    }),
    [],
  );

  return (
    <video
      ref={video}
      autoPlay
      muted
      playsInline
      aria-hidden
      style={{
        position: 'absolute',
        width: '100%',
        height: '100%',
        objectFit: 'cover',
        transform: facing === 'front' ? 'scaleX(-1)' : undefined,
      }}
    />
  );
}
