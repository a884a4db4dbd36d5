import type { ReactNode } from 'react';
import { Modal } from 'react-native';

interface Props {
  title: string;
  onDismiss(): void;
  children: ReactNode;
}

/** Stands for a dialog that the phone itself would show. */
export function SystemDialog({ title, onDismiss, children }: Props) {
  return (
    <Modal transparent aria-label={title} onRequestClose={onDismiss}>
      <div className="dev dev-scrim">
        <div className="dev-card">
          <h2>{title}</h2>
          {children}
        </div>
      </div>
    </Modal>
  );
}
