import { useEffect, useState, type SyntheticEvent } from 'react';
import classes from './DoubleClickShield.module.css';

/** The longest gap that Windows and macOS count as a double click, unless they are set otherwise. */
const DOUBLE_CLICK_MS = 500;

/** Whatever acts on a click. Give a button `data-repeats` if it is meant to be pressed many times in a row. */
const CLICKABLE = 'button:not([data-repeats]), a, [role=option], tr[data-opens], .mantine-Overlay-root';

function absorb(event: SyntheticEvent) {
  event.preventDefault();
  event.stopPropagation();
}

/**
 * Covers the spot of each click for a moment, so that the second half of a double click reaches nothing: neither the
 * same button, nor a confirmation or a row that has come to lie under the pointer.
 */
export function DoubleClickShield() {
  const [spot, setSpot] = useState<{ left: number; top: number }>();

  useEffect(() => {
    function cover({ target, detail, clientX, clientY }: MouseEvent) {
      const byPointer = detail > 0;
      if (byPointer && target instanceof Element && target.closest(CLICKABLE)) setSpot({ left: clientX, top: clientY });
    }
    document.addEventListener('click', cover, true);
    return () => document.removeEventListener('click', cover, true);
  }, []);

  useEffect(() => {
    const timer = spot && setTimeout(() => setSpot(undefined), DOUBLE_CLICK_MS);
    return () => clearTimeout(timer);
  }, [spot]);

  return spot && <div className={classes.shield} style={spot} onMouseDown={absorb} onClick={absorb} />;
}
