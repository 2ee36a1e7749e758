import { noticeAdded } from '@data/store/noticesSlice';

import { useRuntime } from './useRuntime';

interface SharingActions {
  openUrl: (url: string) => void;
  shareText: (text: string) => void;
}

/** Opens another app. When the device has none for the content, it calls `onFailure`, or else shows a notice. */
export function useSharing(onFailure?: () => void): SharingActions {
  const { services, store } = useRuntime();
  const addNotice = (): void => {
    store.dispatch(noticeAdded({ kind: 'sharing', errorCode: 'no_app' }));
  };
  const reportFailure = onFailure ?? addNotice;

  return {
    openUrl: url => void services.sharing.openUrl(url).catch(reportFailure),
    shareText: text => void services.sharing.shareText(text).catch(reportFailure),
  };
}
