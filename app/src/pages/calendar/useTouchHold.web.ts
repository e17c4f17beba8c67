import { useCallback, useEffect, useRef } from 'react';

/** A browser would scroll under a dragged finger, and click whatever a dragged mouse started on. */
export function useTouchHold(): (held: boolean) => void {
  const holding = useRef(false);

  useEffect(() => {
    const listening = new AbortController();
    const options = { capture: true, passive: false, signal: listening.signal };
    const cancel = (event: Event): void => {
      if (!holding.current) return;
      if (event.cancelable) event.preventDefault();
      if (event.type === 'click') event.stopPropagation();
    };
    for (const type of ['touchmove', 'touchend', 'click', 'contextmenu'])
      document.addEventListener(type, cancel, options);
    return () => listening.abort();
  }, []);

  return useCallback((held) => {
    if (held) holding.current = true;
    else setTimeout(() => (holding.current = false));
  }, []);
}
