import { useMemo, type ReactElement } from 'react';

import type { Stroke } from '@/services/api/generated';
import { getThumbnailViewBox } from '@/utils/docs/strokeGeometry';

import { DotGrid } from './DotGrid';
import { StrokeLayer } from './StrokeLayer';

export function WhiteboardThumbnail({ strokes }: { strokes: Stroke[] }): ReactElement {
  const viewBox = useMemo(() => getThumbnailViewBox(strokes), [strokes]);
  return (
    <>
      <DotGrid spacingDp={14} />
      <StrokeLayer strokes={strokes} viewBox={viewBox} />
    </>
  );
}
