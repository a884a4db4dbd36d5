import { useEffect, useRef } from 'react';
import { useServices } from '@/contexts/ServicesContext';
import type { Position } from '@/services/ports/system';

const REFRESH_MS = 60_000;
/** The camera may have stayed open in a pocket on the way to another site. */
const STALE_AFTER_MS = 5 * REFRESH_MS;

/** Keeps a recent position at hand, so that the shutter never waits for one. It never asks for permission. */
export function useShotPosition(): () => Position | undefined {
  const { locator, now } = useServices();
  const fix = useRef<{ position: Position; at: number }>(null);
  useEffect(() => {
    const locate = async () => {
      const allowed = await locator.isAllowed({ ask: false });
      fix.current = allowed ? { position: await locator.position(), at: now() } : null;
    };
    const refresh = () => locate().catch(() => undefined);
    void refresh();
    const timer = setInterval(refresh, REFRESH_MS);
    return () => clearInterval(timer);
  }, [locator, now]);

  return () => (fix.current && now() - fix.current.at < STALE_AFTER_MS ? fix.current.position : undefined);
}
