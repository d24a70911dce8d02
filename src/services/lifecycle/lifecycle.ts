export interface Lifecycle {
  /** Tells when the app comes to the front or leaves it. Returns the way to stop. */
  onChange(listener: (inFront: boolean) => void): () => void;
}
