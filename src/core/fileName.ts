/** File systems allow 255 bytes, and a character can take four. */
const MAX_CHARACTERS = 60;
// Also the marks that reorder text, which can disguise an extension.
const REFUSED = /[\u0000-\u001f\u007f<>:"/\\|?*\u202a-\u202e\u2066-\u2069]/g;
const WINDOWS_DEVICE = /^(con|prn|aux|nul|com\d|lpt\d)(\.|$)/i;

/** A take's name as a file name that every system accepts. */
export function safeFileName(name: string, extension: string): string {
  const stem = Array.from(name.replace(REFUSED, '-'))
    .slice(0, MAX_CHARACTERS)
    .join('')
    .replace(/^[. ]+|[. ]+$/g, '');
  return `${stem === '' || WINDOWS_DEVICE.test(stem) ? `_${stem}` : stem}.${extension}`;
}
