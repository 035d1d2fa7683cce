// Tells a `List` that one of its rows has a new size.
import { useFlashListContext } from '@shopify/flash-list';

type Report<Event> = (event: Event) => void;

/** A size can arrive after the list has shrunk, and FlashList would throw (Shopify/flash-list#2291). */
export function useSizeReport<Event>(index: number, onLayout?: Report<Event>): Report<Event> {
  const list = useFlashListContext();
  return event => {
    if (list?.getRef()?.getLayout(index)) onLayout?.(event);
  };
}
