/** How a screen follows and cancels long work. */
export interface TaskOptions {
  signal?: AbortSignal;
  onProgress?: (done: number, total: number) => void;
}
