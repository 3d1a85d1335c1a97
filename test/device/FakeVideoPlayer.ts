import { EventEmitter } from 'node:events';

/** The part of expo-video's native player that the screens use. Its time moves only when a test moves it. */
export class FakeVideoPlayer {
  /** The players that are not yet released. */
  static readonly instances = new Set<FakeVideoPlayer>();

  readonly events = new EventEmitter();
  status = 'readyToPlay';
  playing = false;
  muted = false;
  currentTime = 0;
  duration = Infinity;

  constructor(readonly source: { uri: string }) {
    FakeVideoPlayer.instances.add(this);
  }

  addListener(eventName: string, listener: (payload: unknown) => void): { remove(): void } {
    this.events.on(eventName, listener);
    return { remove: () => void this.events.off(eventName, listener) };
  }

  play(): void {
    this.playing = true;
    this.events.emit('playingChange', { isPlaying: true });
  }

  pause(): void {
    this.playing = false;
    this.events.emit('playingChange', { isPlaying: false });
  }

  release(): void {
    FakeVideoPlayer.instances.delete(this);
  }
}
