import type { ShareOutcome } from '@/services/ports/system';
import { formatBytes } from '@/utils/bytes';
import { SystemDialog } from './SystemDialog';

export interface Shared {
  name: string;
  content: Blob;
  text?: string;
}

export function download({ name, content }: Shared) {
  Object.assign(document.createElement('a'), { href: URL.createObjectURL(content), download: name }).click();
}

export function ShareDialog({ shared, onAnswer }: { shared: Shared; onAnswer(outcome: ShareOutcome): void }) {
  const { name, content, text } = shared;
  function send() {
    if (text) void navigator.clipboard.writeText(text);
    else download(shared);
    onAnswer('completed');
  }
  return (
    <SystemDialog title="Share sheet" onDismiss={() => onAnswer('dismissed')}>
      <p>{text ?? `${name} (${formatBytes(content.size)})`}</p>
      <div className="dev-buttons">
        <button onClick={() => onAnswer('dismissed')}>Close</button>
        <button className="dev-primary" onClick={send}>
          {text ? 'Copy' : 'Save file'}
        </button>
      </div>
    </SystemDialog>
  );
}
