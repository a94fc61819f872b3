import { skipToken } from '@reduxjs/toolkit/query/react';
import { useState } from 'react';
import { shallowEqual } from 'react-redux';

import type { MapCoverage } from '@/store/api/generated';
import { useGetMapCoverageQuery } from '@/store/api/places';
import { roundCoordinates } from '@/utils/coordinates';
import type { Camera } from '@/utils/mapCamera';

// Maps within about a kilometre share one stored coverage response.
const COVERAGE_DECIMAL_COUNT = 2;

interface MapFrame {
  camera: Camera;
  coverage: MapCoverage;
}

/**
 * Limits the zoom of `requestedCamera` to the tiles that exist there. The previous frame stays
 * until the coverage of a new camera has loaded.
 */
export function useMapFrame(requestedCamera: Camera | null): { frame?: MapFrame; error?: unknown } {
  const [frame, setFrame] = useState<MapFrame>();
  const { currentData: coverage, error } = useGetMapCoverageQuery(
    requestedCamera ? roundCoordinates(requestedCamera, COVERAGE_DECIMAL_COUNT) : skipToken,
  );

  if (!requestedCamera || !coverage) {
    return error ? { error } : { frame };
  }
  const camera = { ...requestedCamera, zoom: Math.min(requestedCamera.zoom, coverage.maxZoom) };
  if (coverage !== frame?.coverage || !shallowEqual(camera, frame.camera)) {
    setFrame({ camera, coverage });
  }
  return { frame };
}
