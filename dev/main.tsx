import { App } from '@ui/app/App';
import { createRoot } from 'react-dom/client';

import { createBrowserServices } from './browserServices';

const rootElement = document.getElementById('root');
if (rootElement === null) {
  throw new Error('index.html has no element with id "root"');
}
createRoot(rootElement).render(<App services={createBrowserServices()} />);
