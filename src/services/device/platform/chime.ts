import { Injectable } from '@angular/core';

const NOTES_HZ = [880, 660, 880, 660];
const NOTE_SECONDS = 0.22;

/** An alarm that needs no sound file. Browsers hold it back until the page has been touched. */
@Injectable({ providedIn: 'root' })
export class Chime {
  private context?: AudioContext;
  private quietFrom = 0;

  constructor() {
    // Safari allows sound only from a context that was started by a tap.
    document.addEventListener('click', () => void this.wake().resume(), { once: true });
  }

  ring(): void {
    const context = this.wake();
    void context.resume();
    // A context that is held back stands still, and its rings would all sound at once later.
    if (context.currentTime < this.quietFrom) return;
    this.quietFrom = context.currentTime + NOTES_HZ.length * NOTE_SECONDS;
    NOTES_HZ.forEach((frequency, index) => {
      const start = context.currentTime + index * NOTE_SECONDS;
      const note = new OscillatorNode(context, { frequency });
      const volume = new GainNode(context);
      volume.gain
        .setValueAtTime(0.4, start)
        .exponentialRampToValueAtTime(0.01, start + NOTE_SECONDS);
      note.connect(volume).connect(context.destination);
      note.start(start);
      note.stop(start + NOTE_SECONDS);
    });
  }

  private wake(): AudioContext {
    return (this.context ??= new AudioContext());
  }
}
