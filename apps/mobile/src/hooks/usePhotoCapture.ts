// The steps of adding photos: the camera, or the library in its place, then scaling and keeping.
import { useEffect, useRef, useState } from 'react';
import { pickFromLibrary, requestCamera, toScaledJpeg } from '@/services/capture.service';
import { keepPhoto } from '@/services/photos.service';

const UNREADABLE = 'That file could not be read as a photo. Choose a JPEG or PNG picture.';
const NOT_KEPT = 'The photo could not be saved on this device. Free some space and try again.';

export interface PhotoCapture {
  step: 'idle' | 'camera' | 'saving';
  problem: string | undefined;
  start: () => Promise<void>;
  openLibrary: () => Promise<void>;
  add: (uris: string[]) => Promise<void>;
  cancel: () => void;
}

/** `room` is how many more photos may be added. */
export function usePhotoCapture(room: number, onAdded: (photoIds: string[]) => void): PhotoCapture {
  const [step, setStep] = useState<PhotoCapture['step']>('idle');
  const [problem, setProblem] = useState<string>();
  const latestOnAdded = useRef(onAdded);
  useEffect(() => {
    latestOnAdded.current = onAdded;
  });

  const add = async (uris: string[]): Promise<void> => {
    setStep('saving');
    setProblem(uris.length > room ? `There was room for only ${room} of those photos.` : undefined);
    const photoIds: string[] = [];
    for (const uri of uris.slice(0, room)) {
      const jpeg = await toScaledJpeg(uri).catch(() => setProblem(UNREADABLE));
      const photoId = jpeg && (await keepPhoto(jpeg).catch(() => setProblem(NOT_KEPT)));
      if (photoId) photoIds.push(photoId);
    }
    if (photoIds.length > 0) latestOnAdded.current(photoIds);
    setStep('idle');
  };

  const openLibrary = async (): Promise<void> => {
    const uris = await pickFromLibrary(room).catch(() => setProblem(UNREADABLE));
    if (uris?.length) await add(uris);
    else setStep('idle');
  };

  const start = async (): Promise<void> => {
    setProblem(undefined);
    if (await requestCamera().catch(() => false)) setStep('camera');
    else await openLibrary();
  };

  return { step, problem, start, openLibrary, add, cancel: () => setStep('idle') };
}
