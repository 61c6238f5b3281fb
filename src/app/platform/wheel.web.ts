import type { ListenForWheel } from './wheel';

/** Points of wheel travel that zoom by a factor of two. A trackpad's pinch sends far fewer. */
const DOUBLING = { wheel: 240, pinch: 60 };

export const listenForWheel: ListenForWheel | null = (view, onTurn) => {
  const element = view as unknown as HTMLElement;
  function onWheel(event: WheelEvent): void {
    event.preventDefault();
    const { deltaX, deltaY, shiftKey, ctrlKey, clientX, clientY } = event;
    const { left, top } = element.getBoundingClientRect();
    const isSideways = shiftKey || Math.abs(deltaX) > Math.abs(deltaY);
    onTurn({
      x: clientX - left,
      y: clientY - top,
      zoom: isSideways ? 1 : 2 ** (-deltaY / DOUBLING[ctrlKey ? 'pinch' : 'wheel']),
      slide: isSideways ? deltaX || deltaY : 0,
    });
  }
  // React's own wheel listener is passive, so a pinch would zoom the whole page.
  element.addEventListener('wheel', onWheel, { passive: false });
  return () => element.removeEventListener('wheel', onWheel);
};
