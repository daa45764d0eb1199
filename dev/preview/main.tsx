import { createRoot } from 'react-dom/client';
import { App } from '../../App';
import { DevPanel } from './DevPanel';
import { previewServices } from './previewServices';

createRoot(document.querySelector('#root') as HTMLElement).render(
  <App services={previewServices} />,
);
createRoot(document.querySelector('#dev-panel') as HTMLElement).render(
  <DevPanel />,
);
