import {useEffect, useState} from 'react';

const DOUBLE_TAP_MS = 400;

/** False just after `scene` changes, while the second half of a double tap could still land on it. */
export const useSettled = scene => {
  const [settledScene, setSettledScene] = useState(null);
  useEffect(() => {
    const timer = setTimeout(() => setSettledScene(scene), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [scene]);
  return settledScene === scene;
};
