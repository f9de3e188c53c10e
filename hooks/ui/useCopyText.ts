import { setStringAsync } from 'expo-clipboard';

import { translate } from '@/locales/translate';

import { useToast } from './useToast';

/** Returns a function that copies `text` to the clipboard and shows the result in a toast. */
export function useCopyText(): (text: string) => Promise<void> {
  const { showToast } = useToast();
  return async (text) => {
    const isCopied = await setStringAsync(text).catch(() => false);
    if (isCopied) showToast(translate('sync.copied'));
    else showToast(translate('sync.copyFailed'), { tone: 'error' });
  };
}
