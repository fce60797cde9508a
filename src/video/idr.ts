const IDR_SLICE = 5;
const LAST_SLICE_TYPE = 5;

/** From an avcC record: how many bytes give each NAL unit's length. */
export function nalLengthBytesOf(avcConfig: Uint8Array): number {
  return avcConfig.length > 4 ? (avcConfig[4] & 3) + 1 : 4;
}

/** A key-frame flag is not enough: an I-frame that is not IDR does not decode out of order. */
export function isIdrFrame(packet: Uint8Array, lengthBytes: number): boolean {
  for (let at = 0; at + lengthBytes < packet.length;) {
    const length = packet.subarray(at, at + lengthBytes).reduce((sum, byte) => sum * 256 + byte, 0);
    const type = packet[at + lengthBytes] & 0x1f;
    if (type >= 1 && type <= LAST_SLICE_TYPE) return type === IDR_SLICE;
    at += lengthBytes + length;
  }
  return false;
}
