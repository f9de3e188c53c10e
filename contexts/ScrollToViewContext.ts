import { noop } from 'es-toolkit/function/noop';
import { createContext } from 'react';
import type { View } from 'react-native';

/** Scrolls the enclosing screen or sheet until `view` is at its top. */
export const ScrollToViewContext = createContext<(view: View | null) => void>(noop);
