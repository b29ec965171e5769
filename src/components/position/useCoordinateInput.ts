import { useState } from 'react';
import { CoordinateParseError } from '../../domain/coordinates/CoordinateParseError';
import { formatHemisphereDegrees } from '../../domain/coordinates/degrees';
import { recognizeCoordinate } from '../../domain/coordinates/parseCoordinate';
import type { RecognizedCoordinate } from '../../domain/coordinates/parsers/RecognizedCoordinate';
import type { LatLon } from '../../domain/geodesy/LatLon';
import { useStores } from '../../hooks/useStores';

interface ParseResult {
  recognized: RecognizedCoordinate | null;
  /** Null for an empty field. */
  errorMessage: string | null;
}

export interface CoordinateInput extends ParseResult {
  text: string;
  setText(text: string): void;
  /** Null until the text is a valid position. */
  position: LatLon | null;
}

function parseText(text: string, reference: LatLon | null): ParseResult {
  try {
    return {
      recognized: recognizeCoordinate(text, reference ?? undefined),
      errorMessage: null,
    };
  } catch (error) {
    if (!(error instanceof CoordinateParseError)) {
      throw error;
    }
    return {
      recognized: null,
      errorMessage: error.reason === 'empty' ? null : error.userMessage,
    };
  }
}

/** The state of a `CoordinateField`. Call it from an observer, inside any `Sheet`. */
export function useCoordinateInput(initialPosition?: LatLon): CoordinateInput {
  const { location } = useStores();
  const initialText = initialPosition
    ? formatHemisphereDegrees(initialPosition)
    : '';
  const [text, setText] = useState(initialText);
  const result = parseText(text, location.lastFix);
  // `initialText` is rounded, so parsing it would move an unedited position.
  const position =
    initialPosition && text === initialText
      ? { lat: initialPosition.lat, lon: initialPosition.lon }
      : (result.recognized?.position ?? null);
  return { ...result, text, setText, position };
}
