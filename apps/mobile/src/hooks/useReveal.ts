// Scrolls the parts of a long screen into view by their ids.
import { useCallback, useRef, type RefObject } from 'react';
import type { ScrollView, View } from 'react-native';

interface Span {
  top: number;
  bottom: number;
}

const spanOf = (view: Pick<View, 'measureInWindow'>): Promise<Span> =>
  new Promise(resolve =>
    view.measureInWindow((_x, top, _width, height) => resolve({ top, bottom: top + height }))
  );

interface Reveal {
  scrollRef: RefObject<ScrollView | null>;
  /** For the view that holds all of the scrolled content. */
  contentRef: RefObject<View | null>;
  register: (id: string, view: View | null) => void;
  /** Does nothing if the part is in view. `withId` stays in view above it where both fit. */
  reveal: (id: string, withId?: string) => Promise<void>;
}

export function useReveal(): Reveal {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const parts = useRef(new Map<string, View | null>());

  const register = useCallback((id: string, view: View | null): void => {
    parts.current.set(id, view);
  }, []);

  const reveal = useCallback(async (id: string, withId: string = id): Promise<void> => {
    const views = [
      scrollRef.current?.getNativeScrollRef(),
      contentRef.current,
      parts.current.get(id),
      parts.current.get(withId),
    ];
    const [frame, content, part, other] = await Promise.all(
      views.map(view => view && spanOf(view))
    );
    if (!frame || !content || !part || !other) return;
    if (part.top >= frame.top && part.bottom <= frame.bottom) return;
    const bothFit = other.top < part.top && part.bottom - other.top < frame.bottom - frame.top;
    scrollRef.current?.scrollTo({ y: (bothFit ? other : part).top - content.top });
  }, []);

  return { scrollRef, contentRef, register, reveal };
}
