export { View as VideoView } from 'react-native';

export { useMockPlayer as useVideoPlayer } from './mediaPlayer';
