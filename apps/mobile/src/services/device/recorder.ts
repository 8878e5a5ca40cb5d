import {
  getRecordingPermissionsAsync,
  RecordingPresets,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
  useAudioRecorder,
  type AudioRecorder,
} from 'expo-audio';
import { File } from 'expo-file-system';
import { useEffect, useMemo } from 'react';
import type { Microphone, Recorder } from '../recorder.ts';

const SPEECH_QUALITY = { ...RecordingPresets.HIGH_QUALITY, numberOfChannels: 1, bitRate: 64_000 };

function createMicrophone(recorder: AudioRecorder): Microphone & { release: () => void } {
  let unfinished: File | null = null;
  return {
    async start() {
      await setAudioModeAsync({ allowsRecording: true, playsInSilentMode: true });
      await recorder.prepareToRecordAsync();
      recorder.record();
      unfinished = recorder.uri ? new File(recorder.uri) : null;
    },
    async stop() {
      await recorder.stop();
      const file = unfinished;
      unfinished = null;
      if (!file) throw new Error('Nothing was recorded.');
      return file;
    },
    release() {
      if (unfinished?.exists) unfinished.delete();
      // Otherwise iOS stays set up for recording, with Bluetooth headphones at call quality.
      void setAudioModeAsync({ allowsRecording: false });
    },
  };
}

function useMicrophone(): Microphone {
  // On unmount, expo-audio stops the recorder but leaves its file behind.
  const recorder = useAudioRecorder(SPEECH_QUALITY);
  const microphone = useMemo(() => createMicrophone(recorder), [recorder]);
  useEffect(() => microphone.release, [microphone]);
  return microphone;
}

export const deviceRecorder: Recorder = {
  getPermission: getRecordingPermissionsAsync,
  requestPermission: requestRecordingPermissionsAsync,
  useMicrophone,
};
