import { captureSchema, type Capture } from '@foiquanto/contracts/capture';
import { useLocalSearchParams, type Href } from 'expo-router';
import { useMemo } from 'react';

/** The form, filled with what a scan or a dictation found. */
export function formHref(capture: Capture): Href {
  return { pathname: '/transaction/new', params: { capture: JSON.stringify(capture) } };
}

/** A link from outside the app can carry anything, and then opens an empty form. */
function readCapture(text: string): Capture | null {
  try {
    return captureSchema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}

export function usePrefill(): Capture | null {
  const { capture = '' } = useLocalSearchParams<{ capture?: string }>();
  return useMemo(() => readCapture(capture), [capture]);
}
