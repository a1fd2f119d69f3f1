import {createRoot} from 'react-dom/client';

import {ShareDialog, type SharedItem} from './ShareDialog';

/** Resolves when the dialog closes, as the system's share sheet does. */
export async function showShareDialog(item: SharedItem): Promise<void> {
  const container = document.body.appendChild(document.createElement('div'));
  const root = createRoot(container);
  await new Promise<void>(resolve =>
    root.render(<ShareDialog item={item} onClose={resolve} />),
  );
  root.unmount();
  container.remove();
}
