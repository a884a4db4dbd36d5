import { useEffect, useRef, useState } from 'react';
import './panel.css';

export const PANEL_SLOT = 'dev-panel-slot';
const NARROWEST_WINDOW = 900;
const FOLLOW_EVERY_MS = 300;

export const hasRoomForWorkbench = () => window.parent === window && window.innerWidth >= NARROWEST_WINDOW;

/** The app in a frame, so that its window is a phone's, beside a slot that it fills with the dev panel. */
export function Workbench() {
  const frame = useRef<HTMLIFrameElement>(null);
  const [firstAddress] = useState(location.href);

  // Keeps the address bar on the app's route, so that a reload stays there.
  useEffect(() => {
    const timer = setInterval(() => {
      const address = frame.current?.contentDocument?.URL;
      if (address?.startsWith(location.origin) && address !== location.href)
        history.replaceState(null, '', address);
    }, FOLLOW_EVERY_MS);
    return () => clearInterval(timer);
  }, []);

  return (
    <div className="dev dev-workbench">
      <iframe ref={frame} title="Genba Tsuzuri" src={firstAddress} />
      <aside id={PANEL_SLOT} className="dev-card" />
    </div>
  );
}
