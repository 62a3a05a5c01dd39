/** What the system says about the network and the app. Neither is proof that our server can be reached. */
export interface Link {
  /** Called when a network is lost, gained or swapped for another. Returns the way to stop. */
  onChange(listener: (connected: boolean) => void): () => void;
  onVisibility(listener: (inFront: boolean) => void): () => void;
}
