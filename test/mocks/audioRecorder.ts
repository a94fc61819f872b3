import { useState } from 'react';

export const RECORDING_URI = 'file:///cache/recording.m4a';

function createMockRecorder(statusListener) {
  let startTime: number | null = null;
  let limitTimeout;

  async function stopRecording() {
    startTime = null;
    clearTimeout(limitTimeout);
    statusListener({ isFinished: true, hasError: false, url: RECORDING_URI });
  }

  return {
    prepareToRecordAsync: async () => {},
    record({ forDuration }) {
      startTime = Date.now();
      limitTimeout = setTimeout(stopRecording, forDuration * 1000);
    },
    stop: stopRecording,
    getStatus: () => ({
      isRecording: startTime !== null,
      durationMillis: startTime === null ? 0 : Date.now() - startTime,
      metering: -20,
    }),
  };
}

/** Like expo-audio's hook, this keeps the `statusListener` of the first render. */
export function useAudioRecorder(_options, statusListener) {
  return useState(() => createMockRecorder(statusListener))[0];
}
