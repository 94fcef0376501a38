import { logError } from '@fiveline/client/logError.js';
import { synthesizeRingback } from '@fiveline/client/presentation/ringbackTone.js';

export function createRingback() {
  let context = null;
  let source = null;

  return {
    /** Must run inside a user gesture: Safari starts an `AudioContext` nowhere else. */
    prepare() {
      context ??= new AudioContext();
      context.resume().catch((error) => logError('resumeAudioContext', error));
    },

    start() {
      if (source) return;
      const samples = synthesizeRingback(context.sampleRate);
      const buffer = context.createBuffer(1, samples.length, context.sampleRate);
      buffer.copyToChannel(samples, 0);
      source = new AudioBufferSourceNode(context, { buffer, loop: true });
      source.connect(context.destination);
      source.start();
    },

    /** Stops the tone and releases the audio output. The next `start` requires `prepare`. */
    release() {
      context?.close().catch((error) => logError('closeAudioContext', error));
      context = null;
      source = null;
    },
  };
}
