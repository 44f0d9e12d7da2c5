import type { Mark } from './readMark';

/** Returns an Android vector drawable of `sizeDp` with `mark` centred at `markSizeDp`. */
export function createVectorDrawable(
  mark: Mark,
  sizeDp: number,
  markSizeDp: number,
): string {
  const scale = markSizeDp / mark.size;
  const offsetDp = (sizeDp - markSizeDp) / 2;
  const paths = mark.paths.map(
    ({ pathData, strokeWidth }) => `        <path
            android:pathData="${pathData}"
            android:strokeWidth="${strokeWidth}"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round" />`,
  );
  return `<?xml version="1.0" encoding="utf-8"?>
<!-- Generated from assets/icon/mark.svg by scripts/native/renderIcons.ts. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="${sizeDp}dp"
    android:height="${sizeDp}dp"
    android:viewportWidth="${sizeDp}"
    android:viewportHeight="${sizeDp}">
    <group
        android:scaleX="${scale}"
        android:scaleY="${scale}"
        android:translateX="${offsetDp}"
        android:translateY="${offsetDp}">
${paths.join('\n')}
    </group>
</vector>
`;
}
