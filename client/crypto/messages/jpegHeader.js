// A sender chooses every byte of an image. The system's decoder selects a format by those bytes, and
// allocates memory for the size that they state, whatever the message declares.

import { MAX_IMAGE_EDGE_PX } from '@fiveline/contract/limits.js';

const START_OF_IMAGE = 0xffd8;
/** Baseline, extended and progressive frames. */
const FRAME_MARKERS = [0xffc0, 0xffc1, 0xffc2];
/** Huffman tables, quantization tables, the restart interval and a comment. */
const TABLE_MARKERS = [0xffc4, 0xffdb, 0xffdd, 0xfffe];
const MARKER_BYTES = 2;
const HEIGHT_OFFSET = 5;
const WIDTH_OFFSET = 7;
const FRAME_HEADER_BYTES = 9;

// Skipping a marker that has no length field would hide a frame that the decoder finds.
function canPrecedeFrame(marker) {
  const isApplicationMarker = marker >= 0xffe0 && marker <= 0xffef;
  return isApplicationMarker || TABLE_MARKERS.includes(marker);
}

export function isValidEdge(edgePx) {
  return edgePx >= 1 && edgePx <= MAX_IMAGE_EDGE_PX;
}

/** Whether `bytes` begin as a JPEG whose width and height are at most `MAX_IMAGE_EDGE_PX`. */
export function hasValidJpegHeader(bytes) {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  if (bytes.length < MARKER_BYTES || view.getUint16(0) !== START_OF_IMAGE) return false;

  let offset = MARKER_BYTES;
  while (offset + FRAME_HEADER_BYTES <= bytes.length) {
    const marker = view.getUint16(offset);
    if (FRAME_MARKERS.includes(marker)) {
      const edges = [view.getUint16(offset + WIDTH_OFFSET), view.getUint16(offset + HEIGHT_OFFSET)];
      return edges.every(isValidEdge);
    }
    if (!canPrecedeFrame(marker)) return false;
    offset += MARKER_BYTES + view.getUint16(offset + MARKER_BYTES);
  }
  return false;
}
