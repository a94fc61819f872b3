export { useAudioRecorder } from './audioRecorder';
export { useMockPlayer as useAudioPlayer } from './mediaPlayer';

export const setAudioModeAsync = jest.fn(async () => {});

export const RecordingPresets = { HIGH_QUALITY: {} };
