const SOURCE_MODES = ['fake', 'live', 'slow', 'failing', 'malformed'] as const;

const DEFAULT_SCREEN_WIDTH = 430;

export type SourceMode = (typeof SOURCE_MODES)[number];

export interface PreviewOptions {
  sourceMode: SourceMode;
  isPermissionDenied: boolean;
  fontScale: number;
  screenWidth: number;
  launchUrl: string | null;
  hasLaunchError: boolean;
}

export function readPreviewOptions(queryString: string): PreviewOptions {
  const parameters = new URLSearchParams(queryString);
  return {
    sourceMode:
      SOURCE_MODES.find(mode => mode === parameters.get('sources')) ?? 'fake',
    isPermissionDenied: parameters.get('permission') === 'denied',
    fontScale: Number(parameters.get('fontScale')) || 1,
    screenWidth: Number(parameters.get('width')) || DEFAULT_SCREEN_WIDTH,
    launchUrl: parameters.get('link'),
    hasLaunchError: parameters.has('error'),
  };
}
