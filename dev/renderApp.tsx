import { createRoot } from 'react-dom/client';
import { App } from '@src/App';
import { snapshot } from '@src/data/bundledSnapshot';
import { createPreviewServices } from './createPreviewServices';
import { emulateNativeApis } from './emulateNativeApis';
import { emulateNativeText } from './emulateNativeText';
import { readPreviewOptions } from './readPreviewOptions';

const options = readPreviewOptions(location.search);

document.body.style.setProperty('--screen-width', `${options.screenWidth}px`);
emulateNativeApis(options.fontScale);
emulateNativeText(options.fontScale);

createRoot(document.getElementById('root')!).render(
  <App services={createPreviewServices(options)} snapshot={snapshot} />,
);
