import {useCallback, useState} from 'react';

/** `[size, onLayout]`: a view's `{width, height}`, null until it has been laid out. */
export const useSize = () => {
  const [size, setSize] = useState(null);
  const onLayout = useCallback(({nativeEvent: {layout}}) => {
    const {width, height} = layout;
    // A screen that another covers can report no size at all.
    if (width === 0) return;
    setSize(old => (old?.width === width && old.height === height ? old : {width, height}));
  }, []);
  return [size, onLayout];
};
