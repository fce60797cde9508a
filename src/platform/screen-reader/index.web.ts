import type { ScreenReader } from './types';

const ANNOUNCEMENT_LIFE_MS = 5000;

// A live region is heard only if it was on the page before its text changed.
const liveRegion = document.body.appendChild(document.createElement('div'));
liveRegion.setAttribute('aria-live', 'polite');
Object.assign(liveRegion.style, {
  position: 'fixed',
  top: '0',
  width: '1px',
  height: '1px',
  overflow: 'hidden',
  clipPath: 'inset(50%)',
});

export const screenReader: ScreenReader = {
  isOn: async () => false,
  announce(text) {
    const line = liveRegion.appendChild(document.createElement('p'));
    line.textContent = text;
    setTimeout(() => line.remove(), ANNOUNCEMENT_LIFE_MS);
  },
};
