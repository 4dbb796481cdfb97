import { createContext, useEffect, useRef, useState } from 'react';

// An error is drawn below its field; this offset keeps the field in view too.
const FIELD_OFFSET = 180;

/** The set of mounted field error views in the current screen. */
export const FieldErrorViewsContext = createContext(null);

function measureTop(view, ancestorView) {
  return new Promise((resolve) => view.measureLayout(ancestorView, (_left, top) => resolve(top)));
}

/** Scrolls to the topmost field error after each submit. */
export function useErrorScrolling(scrollRef, submitCount) {
  const contentRef = useRef(null);
  const [errorViews] = useState(() => new Set());

  useEffect(() => {
    if (!submitCount || errorViews.size === 0) return;
    Promise.all([...errorViews].map((view) => measureTop(view, contentRef.current))).then((tops) =>
      scrollRef.current?.scrollTo({ y: Math.max(0, Math.min(...tops) - FIELD_OFFSET) }),
    );
  }, [submitCount, errorViews, scrollRef]);

  return { contentRef, errorViews };
}
