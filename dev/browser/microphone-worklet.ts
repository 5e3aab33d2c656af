export const PROCESSOR = "microphone";

/**
 * An AudioWorklet that posts its input in buffers of 100 ms, as a phone does. It is text because a
 * worklet loads from an address of its own, and Metro makes only the page's bundle.
 */
const SOURCE = `
registerProcessor("${PROCESSOR}", class extends AudioWorkletProcessor {
  buffer = new Float32Array(Math.round(sampleRate / 10));
  filled = 0;

  process([[input = []]]) {
    for (const sample of input) {
      this.buffer[this.filled++] = sample;
      if (this.filled < this.buffer.length) continue;
      this.port.postMessage(this.buffer, [this.buffer.buffer]);
      this.buffer = new Float32Array(this.filled);
      this.filled = 0;
    }
    return true;
  }
});`;

export const WORKLET_URL = URL.createObjectURL(new Blob([SOURCE], { type: "text/javascript" }));
