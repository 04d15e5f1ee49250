import { useState } from 'react';

/** A view's width, and the onLayout handler that measures it. */
export function useWidth() {
  const [width, setWidth] = useState(0);
  // A hidden screen measures as zero, which would make it jump when it is shown again.
  return [
    width,
    ({ nativeEvent }) => nativeEvent.layout.width && setWidth(nativeEvent.layout.width),
  ];
}
