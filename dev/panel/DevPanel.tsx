import { useState } from 'react';
import { createPortal } from 'react-dom';
import type { Controls } from '../browser/controls';
import { PanelActions } from './PanelActions';
import { PanelSwitches } from './PanelSwitches';
import { SystemDialog } from './SystemDialog';
import { PANEL_SLOT } from './Workbench';

const slot = window.frameElement?.ownerDocument.getElementById(PANEL_SLOT);
// The workbench outlives a restart of the app, and still shows the last run's panel.
slot?.replaceChildren();

/** Beside the app in a wide window, and behind a small tab at the edge of a narrow one. */
export function DevPanel({ controls }: { controls: Controls }) {
  const [open, setOpen] = useState(false);
  const panel = (
    <>
      <PanelSwitches />
      <PanelActions controls={controls} />
    </>
  );

  if (slot) {
    return createPortal(
      <>
        <h2>Dev panel</h2>
        {panel}
      </>,
      slot,
    );
  }
  if (!open) {
    return (
      <button className="dev-tab" aria-label="Dev panel" onClick={() => setOpen(true)}>
        DEV
      </button>
    );
  }
  return (
    <SystemDialog title="Dev panel" onDismiss={() => setOpen(false)}>
      {panel}
      <button className="dev-primary" onClick={() => setOpen(false)}>
        Close
      </button>
    </SystemDialog>
  );
}
