import { useState } from 'react';
import { aimCamera } from '../browser/cameraPictures';
import type { Controls } from '../browser/controls';
import { sharedItems } from '../browser/shareSheet';
import { sampleJobs } from '../scenes/sampleJobs';
import { download } from './ShareDialog';

async function saveLastShared() {
  const shared = sharedItems.at(-1);
  if (!shared) throw new Error('nothing has been shared');
  download(shared);
}

export function PanelActions({ controls }: { controls: Controls }) {
  const [status, setStatus] = useState('');
  const [credits, setCredits] = useState('3');

  function run(work: Promise<unknown>) {
    setStatus('Working…');
    work.then(
      () => setStatus('Done.'),
      (error: Error) => setStatus(`Failed: ${error.message}`),
    );
  }

  function reinstall() {
    controls.scheduleWipe();
    location.assign('/');
  }

  return (
    <fieldset>
      <legend>Data</legend>
      <form className="dev-buttons" action={() => run(controls.setCredits(Number(credits)))}>
        <input
          type="number"
          required
          min={0}
          max={999}
          aria-label="Credits"
          value={credits}
          onChange={({ target }) => setCredits(target.value)}
        />
        <button>Set credits</button>
      </form>
      <div className="dev-buttons">
        <button onClick={() => run(controls.setPro(true))}>Buy Pro</button>
        <button onClick={() => run(controls.setPro(false))}>Refund Pro</button>
        <button onClick={() => run(controls.loadJobs(sampleJobs(Date.now())))}>Load sample jobs</button>
        <button onClick={() => run(saveLastShared())}>Save last shared</button>
        <button onClick={() => location.reload()}>Restart</button>
        <button onClick={reinstall}>Reinstall</button>
      </div>
      <label>
        Camera sees
        <input
          type="file"
          accept="image/*"
          multiple
          onChange={({ target }) => run(aimCamera([...(target.files ?? [])]))}
        />
      </label>
      <output>{status}</output>
    </fieldset>
  );
}
