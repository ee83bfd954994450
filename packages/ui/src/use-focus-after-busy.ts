import type { Ref } from 'react';
import type { View } from 'react-native';

/** Only a browser takes the focus from a busy button. */
export const useFocusAfterBusy: (busy: boolean | undefined) => Ref<View> = () => null;
