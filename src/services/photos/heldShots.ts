import { perApp } from '../perApp';

/** A picture that is safe in the inbox, but that the last try couldn't add to its job. */
export interface HeldShot {
  id: string;
  jobId?: string;
  takenAt?: number | null;
  error: unknown;
}

/** Kept in memory only, since start-up tries every picture in the inbox again. */
export const heldShotsOf = perApp(() => {
  let shots: HeldShot[] = [];
  const listeners = new Set<() => void>();

  function replace(id: string, ...successor: HeldShot[]) {
    const others = shots.filter((shot) => shot.id !== id);
    if (others.length === shots.length && successor.length === 0) return;
    shots = [...others, ...successor].sort((a, b) => (a.takenAt ?? 0) - (b.takenAt ?? 0));
    listeners.forEach((listener) => listener());
  }

  return {
    list: () => shots,
    hold: (shot: HeldShot) => replace(shot.id, shot),
    release: (id: string) => replace(id),
    onChange(listener: () => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
});
