import type { ReactElement } from 'react';
import type { Palette } from '@src/theme/palettes';
import { HeaderGradient } from './HeaderGradient';
import { HeaderWaves } from './HeaderWaves';

/** The blue area that follows the header bar. It fills the parent. */
export const HeaderArtwork = ({
  palette,
}: {
  palette: Palette;
}): ReactElement => (
  <>
    <HeaderGradient palette={palette} />
    <HeaderWaves color={palette.onHeader} part="content" />
  </>
);
