import {startTransition, useEffect, useState} from 'react';

/** False until the caller's first frame is drawn. What waits for it takes no time from that frame. */
export const useIsDrawn = () => {
  const [isDrawn, setIsDrawn] = useState(false);
  useEffect(() => {
    const frame = requestAnimationFrame(() => startTransition(() => setIsDrawn(true)));
    return () => cancelAnimationFrame(frame);
  }, []);
  return isDrawn;
};
