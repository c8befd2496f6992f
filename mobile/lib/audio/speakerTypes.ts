/** Plays sound files, as the phone and the browser each do it. Files are named by their bundled asset. */
export interface Speaker {
  /** Gets ready to play these with no network, and with the screen off. */
  prepare(assets: number[]): Promise<void>;
  /** Starts a file and returns the function that cuts it short. `onEnd` says whether it played through. May throw. */
  play(asset: number, onEnd: (didFinish: boolean) => void): () => void;
}
