// A record's photos at full size, one at a time.
import { useState, type ReactElement } from 'react';
import { IconButton } from '@/components/ui/IconButton';
import { Overlay } from '@/components/ui/Overlay';
import { DarkStage } from './DarkStage';
import { PhotoImage } from './PhotoImage';

interface Props {
  photoIds: readonly string[];
  firstId: string;
  onClose: () => void;
}

export function PhotoViewer({ photoIds, firstId, onClose }: Props): ReactElement {
  const [photoId, setPhotoId] = useState(firstId);
  const index = photoIds.indexOf(photoId);
  const step = (by: number): void =>
    setPhotoId(photoIds.at((index + by) % photoIds.length) ?? firstId);
  const controls = photoIds.length > 1 && (
    <>
      <IconButton icon="chevron-back" label="Previous photo" onPress={() => step(-1)} />
      <IconButton icon="chevron-forward" label="Next photo" onPress={() => step(1)} />
    </>
  );
  return (
    <Overlay label="Photos" onClose={onClose}>
      <DarkStage
        title={`Photo ${index + 1} of ${photoIds.length}`}
        onClose={onClose}
        controls={controls}
      >
        <PhotoImage key={photoId} photoId={photoId} whole />
      </DarkStage>
    </Overlay>
  );
}
