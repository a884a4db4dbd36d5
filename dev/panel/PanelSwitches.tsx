import { setSwitches, useSwitches, type Switches } from '../browser/switches';

interface ChoiceProps<Name extends keyof Switches> {
  label: string;
  name: Name;
  /** Each value under its label. */
  options: Record<string, Switches[Name]>;
  restarts?: boolean;
}

function Choice<Name extends keyof Switches>({ label, name, options, restarts }: ChoiceProps<Name>) {
  const value = useSwitches()[name];
  const labels = Object.keys(options);
  return (
    <label>
      {label}
      <select
        value={labels.find((text) => options[text] === value)}
        onChange={({ target }) => {
          setSwitches({ [name]: options[target.value] });
          if (restarts) location.reload();
        }}
      >
        {labels.map((text) => (
          <option key={text}>{text}</option>
        ))}
      </select>
    </label>
  );
}

export function PanelSwitches() {
  const { airplaneMode } = useSwitches();
  return (
    <>
      <fieldset>
        <legend>Phone</legend>
        <label>
          Airplane mode
          <input
            type="checkbox"
            checked={airplaneMode}
            onChange={({ target }) => setSwitches({ airplaneMode: target.checked })}
          />
        </label>
        <Choice
          label="Share sheet"
          name="shareAnswer"
          options={{
            Asks: 'ask',
            Completed: 'completed',
            Dismissed: 'dismissed',
            'Unknown (Android)': 'unknown',
          }}
        />
        <Choice
          label="Camera"
          name="camera"
          options={{ Pictures: 'pictures', Webcam: 'webcam', Denied: 'denied', Broken: 'unavailable' }}
        />
        <Choice
          label="Location"
          name="location"
          options={{ 'This browser': 'browser', 'Shinjuku, Tokyo': 'tokyo', Denied: 'denied' }}
        />
        <Choice
          label="Free space"
          name="freeBytes"
          options={{ '32 GB': 32e9, '150 MB': 150e6, '5 MB': 5e6 }}
        />
      </fieldset>
      <fieldset>
        <legend>Server, store and faults</legend>
        <Choice
          label="Server"
          name="backend"
          options={{ 'Dev server': 'server', 'In memory': 'memory' }}
          restarts
        />
        <Choice
          label="Payment sheet"
          name="purchaseAnswer"
          options={{ Purchased: 'purchased', Cancelled: 'cancelled', Refused: 'refused', Pending: 'pending' }}
        />
        <Choice
          label="Failing"
          name="failing"
          options={{
            Nothing: 'nothing',
            'Every server call': 'server',
            Uploads: 'uploads',
            'AI polish': 'polish',
            Printing: 'printer',
            'File writes (disk full)': 'disk',
            'Database reads': 'reads',
            'Database, at next start': 'opening',
          }}
        />
        <Choice
          label="Server delay"
          name="serverDelayMs"
          options={{ None: 0, '2 s': 2000, '35 s': 35_000 }}
        />
        <Choice label="Database delay" name="readDelayMs" options={{ None: 0, '2 s': 2000 }} />
      </fieldset>
    </>
  );
}
