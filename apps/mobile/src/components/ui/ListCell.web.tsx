// Holds one row of a `List`, as a bare element. A View would work its position into a style twice
// for each row whenever the list changes.
import {
  useEffect,
  useEffectEvent,
  type CSSProperties,
  type ReactElement,
  type ReactNode,
  type RefObject,
} from 'react';
import type { LayoutRectangle } from 'react-native';
import { useReadingOrder } from '@/hooks/useReadingOrder';
import { useSizeReport } from './useSizeReport';

interface Props {
  index: number;
  ref: RefObject<HTMLDivElement | null>;
  style: CSSProperties;
  onLayout: (event: { nativeEvent: { layout: LayoutRectangle } }) => void;
  children: ReactNode;
}

export function ListCell({ index, ref, onLayout, ...rest }: Props): ReactElement {
  useReadingOrder(ref, index);
  const report = useSizeReport(index, onLayout);
  const onResize = useEffectEvent(({ contentRect }: ResizeObserverEntry) =>
    report({ nativeEvent: { layout: contentRect } })
  );
  useEffect(() => {
    const observer = new ResizeObserver(entries => entries.forEach(entry => onResize(entry)));
    if (ref.current) observer.observe(ref.current);
    return () => observer.disconnect();
  }, [ref]);
  return <div className="cell" ref={ref} {...rest} />;
}
