import { createRoot } from 'react-dom/client';
import { App } from '../../App';
import { previewServices } from './previewServices';

createRoot(document.querySelector('#root') as HTMLElement).render(
  <App services={previewServices} />,
);
