// A layer over the whole app. It takes and keeps the focus, and Escape or Back closes it.
import { useEffect, useId, type ReactElement, type ReactNode } from 'react';
import { Modal } from 'react-native';
import { addLayer } from '@/store/feedback.store';
import { FeedbackHost } from './FeedbackHost';

interface Props {
  label: string;
  onClose: () => void;
  children: ReactNode;
}

export function Overlay({ label, onClose, children }: Props): ReactElement {
  const layer = useId();
  useEffect(() => addLayer(layer), [layer]);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={label}
      onRequestClose={onClose}
    >
      {children}
      <FeedbackHost layer={layer} />
    </Modal>
  );
}
