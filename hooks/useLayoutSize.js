import { useState } from 'react';

/** Returns `[size, handleLayout]`. `size` is null until the view has been laid out. */
export function useLayoutSize() {
  const [size, setSize] = useState(null);

  function handleLayout({ nativeEvent: { layout } }) {
    const { width, height } = layout;
    // A covered screen can report a zero width.
    if (width === 0) return;
    setSize((current) =>
      current?.width === width && current?.height === height ? current : { width, height },
    );
  }

  return [size, handleLayout];
}
