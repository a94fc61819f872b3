import { useImperativeHandle, useState } from 'react';
import { ScrollView } from 'react-native';

export {
  ScrollView as BottomSheetScrollView,
  TextInput as BottomSheetTextInput,
} from 'react-native';

/** Unlike the library's own mock, this renders its children only while presented. */
export function BottomSheetModal({ ref, children }) {
  const [isPresented, setIsPresented] = useState(false);
  useImperativeHandle(ref, () => ({
    present: () => setIsPresented(true),
    dismiss: () => setIsPresented(false),
  }));
  return isPresented ? children : null;
}

export function BottomSheetModalProvider({ children }) {
  return children;
}

export function useBottomSheetScrollableCreator() {
  return ScrollView;
}
