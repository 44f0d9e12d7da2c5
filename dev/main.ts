import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import canvasKitUrl from 'canvaskit-wasm/bin/full/canvaskit.wasm?url';

// Skia reads global.CanvasKit when it is imported, so the app is imported after it loads.
LoadSkiaWeb({ locateFile: () => canvasKitUrl }).then(
  () => import('./renderApp'),
);
